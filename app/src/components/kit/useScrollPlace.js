import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useContext, useDeferredValue, useEffect, useRef } from 'react';
import { StepContext } from '../../context/ScreenContext';

// A list that is mounted again, or was shorter in the step after, takes a few batches of rows to
// reach its former length.
const GROWING_MS = 3000;

// By step of the history. They outlive the screens that are unmounted for lying deep in it.
const offsets = new Map();

const scrollListeners = new Set();

/** Calls `listener` as any screen scrolls. Returns a function that stops it. */
export function onScreenScroll(listener) {
  scrollListeners.add(listener);
  return () => scrollListeners.delete(listener);
}

export const stepKeyOf = ({ key, steps }) => steps?.at(-1)?.key ?? key;

export function jumpTo(view, offset) {
  if (view.scrollToOffset) view.scrollToOffset({ offset, animated: false });
  else view.scrollTo({ y: offset, animated: false });
}

/**
 * On the web, a list that was hidden as it scrolled takes itself to be at the top, and draws no rows
 * where it really is. Only a scroll corrects it, and a jump to the same place is none.
 */
function returnTo(view, offset) {
  jumpTo(view, Math.max(0, offset - 1));
  jumpTo(view, offset);
}

/** Props for the ScrollView or FlatList in `ref`, so that Back finds it where it was left. */
export function useScrollPlace(ref) {
  const navigation = useNavigation();
  const latestStep = useContext(StepContext);
  // Long lists draw a step's rows in the background, and cannot be scrolled to them before.
  const step = useDeferredValue(latestStep);
  const offset = useRef(0);
  const placedStep = useRef(null);
  const unreached = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const left = offsets.get(step);
      placedStep.current = step;
      unreached.current = { left, until: performance.now() + GROWING_MS };
      if (left === undefined) offsets.set(step, offset.current);
      else returnTo(ref.current, left);
    }, [ref, step]),
  );

  // What takes this view's place within one step starts from the top.
  useEffect(
    () => () => {
      const { routes, index } = navigation.getState();
      const isStillShown =
        navigation.isFocused() && stepKeyOf(routes[index]) === placedStep.current;
      if (isStillShown) offsets.delete(placedStep.current);
    },
    [navigation],
  );

  return {
    ref,
    scrollEventThrottle: 32,
    onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
      // On the web, a screen that is out of view measures nothing.
      if (layoutMeasurement.height === 0) return;
      offset.current = contentOffset.y;
      if (Math.abs(contentOffset.y - unreached.current?.left) <= 1) unreached.current = null;
      // A late event of the step before must not replace the place that this one returns to.
      if (placedStep.current === latestStep) offsets.set(latestStep, contentOffset.y);
      for (const listener of scrollListeners) listener();
    },
    onContentSizeChange() {
      const { left, until } = unreached.current ?? {};
      if (left && ref.current && performance.now() < until) jumpTo(ref.current, left);
    },
  };
}

/** `[scrollRef, showTop]` for a <Screen>. It holds even if another screen covers this one at once. */
export function useScrollToTop() {
  const ref = useRef(null);
  const step = useContext(StepContext);

  function showTop() {
    offsets.set(step, 0);
    if (ref.current) jumpTo(ref.current, 0);
  }

  return [ref, showTop];
}
