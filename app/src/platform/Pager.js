import { Children, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

/**
 * Its children side by side, one in view at a time, turned by a swipe or by changing `index`. While
 * it `isCovered` it stands still: a page that it reported late would turn back the pager above it.
 */
export function Pager({ index, onIndexChange, isCovered, width, height, children }) {
  const pager = useRef(null);
  const [initialPage] = useState(index);
  const inView = useRef(index);

  useEffect(() => {
    if (!isCovered && index !== inView.current) pager.current.setPage(index);
  }, [index, isCovered]);

  function settle({ nativeEvent: { position } }) {
    inView.current = position;
    onIndexChange(position);
  }

  return (
    <PagerView
      ref={pager}
      initialPage={initialPage}
      onPageSelected={settle}
      style={{ width, height }}
    >
      {Children.map(children, (page) => (
        <View collapsable={false}>{page}</View>
      ))}
    </PagerView>
  );
}
