import { StackActions } from '@react-navigation/native';
import { pathParams, routeNamed, subjectOf } from './routes';
import { tabSetOf } from './tabs';

/** A screen as the root stack knows it: a tab is reached through the navigator of its set. */
function inRootStack({ name, params }) {
  const tabSet = tabSetOf(name);
  return tabSet ? { name: tabSet, params: { screen: name, params } } : { name, params };
}

/** With nothing to go back to, as after a link, Back leads to the screen's parent. */
function backToParent({ index, routes }, action) {
  const { name, params } = routes[0];
  const parent = routeNamed(name)?.parent;
  if (action.type !== 'GO_BACK' || index > 0 || !parent) return action;
  return StackActions.replace(parent, pathParams(parent, params));
}

/** Another shop or product is another screen, where the stack would reuse the one in view. */
function pushOtherSubject({ index, routes }, action) {
  const { name, params } = routes[index];
  if (action.type !== 'NAVIGATE' || action.payload.name !== name || !routeNamed(name))
    return action;
  const isSame = subjectOf(name, params) === subjectOf(name, action.payload.params);
  return isSame ? action : { ...action, type: 'PUSH' };
}

/** A screen that a link opened has its `path`, which the stack leaves out when it pushes. */
function withPathOnTop(state, path) {
  const { routes } = state;
  return { ...state, routes: [...routes.slice(0, -1), { ...routes.at(-1), path }] };
}

/** The stack's router, taught that every screen has a flat name and somewhere to go back to. */
export const flatRouter = (stack) => ({
  getStateForAction(state, asked, options) {
    const { payload, ...action } = pushOtherSubject(state, backToParent(state, asked));
    const target = payload?.name ? { ...payload, ...inRootStack(payload) } : payload;
    const next = stack.getStateForAction(state, { ...action, payload: target }, options);
    return action.type === 'PUSH' && payload.path ? withPathOnTop(next, payload.path) : next;
  },
});

/** The screen in view, as `{ name, params }`, whether or not its tabs have a state yet. */
export function screenInView({ routes, index = routes.length - 1 }) {
  const { name, params, state, path } = routes[index];
  if (state) return screenInView(state);
  if (routeNamed(name)) return { name, params, path };
  return { name: params?.screen ?? 'Home', params: params?.params };
}
