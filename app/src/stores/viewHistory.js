import { privateStore } from './privateStore';
import { GUEST } from './session';

const MOST_REMEMBERED = 50;

function withNewer({ views }, newer) {
  const isSeenAgain = (view) => newer.views.some(({ productId }) => productId === view.productId);
  const others = views.filter((view) => !isSeenAgain(view));
  return { views: [...newer.views, ...others].slice(0, MOST_REMEMBERED) };
}

const useStore = privateStore(
  {
    name: 'viewHistory',
    version: 2,
    migrations: { 2: (history) => ({ byOwner: { [GUEST]: history } }) },
    takeOver: withNewer,
  },
  { views: [] },
);

/** `{ productId, viewedAt }`, newest first. */
export const useViewHistory = () => useStore(({ views }) => views);

export function recordView(productId) {
  const views = [{ productId, viewedAt: new Date().toISOString() }];
  useStore.setState((history) => withNewer(history, { views }));
}

export function forgetView(productId) {
  useStore.setState(({ views }) => ({
    views: views.filter((view) => view.productId !== productId),
  }));
}

export function clearViewHistory() {
  useStore.setState({ views: [] });
}
