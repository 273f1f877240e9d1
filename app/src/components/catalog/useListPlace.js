import { useFocusEffect, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { firstScreenOffset } from '../../platform/firstScreen';

// By route key. A screen that lies deep in the history is unmounted, and its list with it.
const offsets = new Map();

/**
 * Keeps a list's place: Back returns to it, and a list with a new `subject` starts over, no higher
 * than `startOffset`. Returns the list's ref and what to tell of each scroll.
 */
export function useListPlace(subject, startOffset) {
  const { key } = useRoute();
  const listRef = useRef(null);
  const shownSubject = useRef(subject);

  useFocusEffect(
    useCallback(() => {
      const offset = offsets.get(key) ?? firstScreenOffset();
      if (offset > 0) listRef.current.scrollToOffset({ offset, animated: false });
    }, [key]),
  );

  useEffect(() => {
    if (shownSubject.current !== subject && offsets.get(key) > startOffset) {
      listRef.current.scrollToOffset({ offset: startOffset, animated: false });
    }
    shownSubject.current = subject;
  }, [key, subject, startOffset]);

  return { listRef, rememberOffset: (offset) => offsets.set(key, offset) };
}
