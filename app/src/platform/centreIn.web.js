/** What is wholly in view stays under the pointer that chose it. */
export function centreIn(scroller, item) {
  const [frame, box] = [scroller, item].map((element) => element.getBoundingClientRect());
  const offCentre = (start, end) =>
    box[start] < frame[start] || box[end] > frame[end]
      ? (box[start] + box[end] - frame[start] - frame[end]) / 2
      : 0;
  scroller.scrollLeft += offCentre('left', 'right');
  scroller.scrollTop += offCentre('top', 'bottom');
}
