import { useLayoutEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

/** The browser's own scroll snapping, which react-native-web turns on for `pagingEnabled`. */
export function Pager({ index, onIndexChange, width, height, children }) {
  const scroller = useRef(null);
  const inView = useRef(0);

  useLayoutEffect(() => {
    if (index === inView.current) return;
    inView.current = index;
    // A glide would report each page that it passes as the chosen one.
    scroller.current.scrollTo({ x: index * width, animated: false });
  }, [index, width]);

  function follow({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    if (layoutMeasurement.width === 0) return;
    inView.current = Math.round(contentOffset.x / layoutMeasurement.width);
    onIndexChange(inView.current);
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onScroll={follow}
      style={{ flexGrow: 0, width, height }}
    >
      {children}
    </ScrollView>
  );
}
