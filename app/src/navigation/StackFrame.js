import { useNavigationState } from '@react-navigation/native';
import { createContext, useState } from 'react';
import { useSwipeBack } from './useSwipeBack';

// The stack grows for as long as the user browses, and a cheap phone has little memory.
const MOUNTED_SCREENS = 6;

/** Whether a screen is left unmounted until Back brings it up, from its address. */
export const BuriedContext = createContext(false);

const useLiesUnder = (count, { key }) =>
  useNavigationState(({ routes }) => routes.slice(0, -count).some((route) => route.key === key));

/** Surrounds a screen or a set of tabs. It buries what lies deep, or is from before a reload. */
export function StackFrame({ route, children }) {
  const isCovered = useLiesUnder(1, route);
  const isDeep = useLiesUnder(MOUNTED_SCREENS, route);
  const [wasSeen, setSeen] = useState(!isCovered);
  if (!isCovered && !wasSeen) setSeen(true);
  useSwipeBack(route);
  return <BuriedContext value={isDeep || !wasSeen}>{children}</BuriedContext>;
}
