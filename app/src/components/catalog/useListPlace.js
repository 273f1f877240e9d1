import { useEffect, useRef } from 'react';
import { jumpTo, useScrollPlace } from '../kit/useScrollPlace';

/**
 * Keeps a list's place: Back returns to it, and a list with a new `subject` starts over,
 * no higher than `startOffset`.
 */
export function useListPlace(subject, startOffset) {
  const listRef = useRef(null);
  const shown = useRef({ subject, offset: 0 });

  useEffect(() => {
    if (shown.current.subject !== subject && shown.current.offset > startOffset) {
      jumpTo(listRef.current, startOffset);
    }
    shown.current.subject = subject;
  }, [subject, startOffset]);

  const { onScroll, onContentSizeChange } = useScrollPlace(listRef);
  function rememberPlace(event) {
    shown.current.offset = event.nativeEvent.contentOffset.y;
    onScroll(event);
  }
  return { listRef, rememberPlace, onContentSizeChange };
}
