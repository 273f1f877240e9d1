import { useLayoutEffect, useRef } from 'react';
import { centreIn } from '../../../platform/centreIn';

/**
 * Props for a ScrollView of `choices`, and for the `chosen` one, which is kept in view. On a page
 * that the server drew, pages/beforeApp.js finds them by their `dataSet`.
 */
export function useChosenInView(chosenId) {
  const scroller = useRef(null);
  const item = useRef(null);
  useLayoutEffect(() => {
    if (scroller.current && item.current) centreIn(scroller.current, item.current);
  }, [chosenId]);
  return {
    choices: { ref: scroller, dataSet: { choices: true } },
    chosen: { ref: item, dataSet: { chosen: true } },
  };
}
