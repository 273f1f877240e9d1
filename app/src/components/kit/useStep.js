import { useNavigation, useRoute } from '@react-navigation/native';

export const LEAVE_STEPS = 'LEAVE_STEPS';

/**
 * `[step, goTo, leave]` for a param that the route table lists in the screen's `steps`. Back undoes
 * one `goTo(value)`. `leave()` undoes them all, also when a link opened the screen at a step.
 */
export function useStep(param) {
  const { params } = useRoute();
  const navigation = useNavigation();
  return [
    params?.[param],
    (value) => navigation.setParams({ [param]: value }),
    () => navigation.dispatch({ type: LEAVE_STEPS, payload: { param } }),
  ];
}
