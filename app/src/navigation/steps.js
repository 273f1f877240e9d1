// Steps within a screen. A change to a param that the route table lists in `steps` is remembered in
// the route, and Back undoes it before it leaves the screen, which stays mounted throughout.
import { CommonActions } from '@react-navigation/native';
import { LEAVE_STEPS } from '../components/kit/useStep';
import { stepParams } from './routes';

/**
 * @typedef {object} Step One of `route.steps`, oldest first.
 * @property {string} key Tells it from every other step, also after a reload.
 * @property {object} [before] The screen's params before the step.
 * @property {number} [visit] For a tab, the length of the tabs' history when the step was taken.
 */

const SEARCH_PARAM = 'q';
const MAY_TAKE_A_STEP = ['SET_PARAMS', 'NAVIGATE'];

const inView = ({ routes, index }) => routes[index];

const withStepsInView = (state, steps) => ({
  ...state,
  routes: state.routes.map((route) => (route === inView(state) ? { ...route, steps } : route)),
});

const changedParams = (before = {}, after = {}) =>
  Object.keys({ ...before, ...after }).filter(
    (name) => String(before[name] ?? '') !== String(after[name] ?? ''),
  );

/** The step that Back would undo. One from an earlier visit to a tab waits its turn. */
function lastStep(state) {
  const step = inView(state).steps?.at(-1);
  return step?.visit === state.history?.length ? step : undefined;
}

function recordStep(state, next) {
  const { key, name, params: before, steps = [] } = inView(state);
  if (inView(next).key !== key) return next;

  const { params } = inView(next);
  const changed = changedParams(before, params);
  const isTyping = changed.includes(SEARCH_PARAM);
  if (!isTyping && stepParams(name).some((param) => changed.includes(param))) {
    const step = {
      key: `${key}/${steps.length}/${Date.now()}`,
      before,
      visit: state.history?.length,
    };
    return withStepsInView(next, [...steps, step]);
  }

  // Back must never lead to what is in view already.
  const last = lastStep(state);
  const isUndone = last && changedParams(last.before, params).length === 0;
  return isUndone ? withStepsInView(next, steps.slice(0, -1)) : next;
}

/** Teaches steps to the router of a stack or of tabs. */
export function stepRouter(router) {
  function undoStep(state, options) {
    const restore = CommonActions.replaceParams(lastStep(state).before);
    const restored = router.getStateForAction(state, restore, options);
    return withStepsInView(restored, inView(state).steps.slice(0, -1));
  }

  function leaveSteps(state, param, options) {
    if (inView(state).params?.[param] === undefined) return state;
    if (lastStep(state)) return leaveSteps(undoStep(state, options), param, options);
    const clear = CommonActions.setParams({ [param]: undefined });
    return router.getStateForAction(state, clear, options);
  }

  return {
    getStateForAction(state, action, options) {
      if (action.type === LEAVE_STEPS) return leaveSteps(state, action.payload.param, options);
      if (action.type === 'GO_BACK' && lastStep(state)) return undoStep(state, options);
      const next = router.getStateForAction(state, action, options);
      return next && MAY_TAKE_A_STEP.includes(action.type) ? recordStep(state, next) : next;
    },
  };
}

const stepsWithinAll = (routes) => routes.reduce((sum, route) => sum + stepsWithin(route), 0);

/** How often Back can be pressed without leaving a screen, or a set of tabs. */
export const stepsWithin = ({ steps = [], state: tabs }) =>
  tabs?.history ? tabs.history.length - 1 + stepsWithinAll(tabs.routes) : steps.length;

/** How many steps of every kind the user has taken since the app opened. */
export const depthOf = ({ routes }) => routes.length - 1 + stepsWithinAll(routes);
