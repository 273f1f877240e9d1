import {
  NavigationContainerRefContext,
  useNavigation,
  useNavigationState,
  usePreventRemove,
} from '@react-navigation/native';
import { useContext } from 'react';
import { Platform } from 'react-native';
import { stepsWithin } from './steps';

// The native stack names itself as the target of the pop that a swipe makes. `pop()` names none.
const isSwipe = ({ type, target }) => type === 'POP' && target !== undefined;

/** iOS's swipe takes a whole screen away. While there are steps within it, it undoes one instead. */
export function useSwipeBack({ key }) {
  const app = useContext(NavigationContainerRefContext);
  const navigation = useNavigation();
  const hasSteps = useNavigationState(({ routes }) =>
    routes.some((route) => route.key === key && stepsWithin(route) > 0),
  );
  usePreventRemove(Platform.OS === 'ios' && hasSteps, ({ data: { action } }) =>
    isSwipe(action) ? app.goBack() : navigation.dispatch(action),
  );
}
