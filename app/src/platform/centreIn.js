/** Scrolls a ScrollView until `item`, a view inside it, is in its middle. */
export function centreIn(scroller, item) {
  scroller.measure((_x, _y, frameWidth, frameHeight) =>
    item.measureLayout(scroller.getInnerViewRef(), (left, top, width, height) =>
      scroller.scrollTo({
        x: Math.max(0, left + (width - frameWidth) / 2),
        y: Math.max(0, top + (height - frameHeight) / 2),
      }),
    ),
  );
}
