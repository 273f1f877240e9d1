import { persistedStore } from './persistedStore';

const MOST_REMEMBERED = 50;

const useStore = persistedStore({ name: 'viewHistory', version: 1 }, () => ({ views: [] }));

/** `{ productId, viewedAt }`, newest first. */
export const useViewHistory = () => useStore(({ views }) => views);

export function recordView(productId) {
  useStore.setState(({ views }) => {
    const others = views.filter((view) => view.productId !== productId);
    const latest = { productId, viewedAt: new Date().toISOString() };
    return { views: [latest, ...others].slice(0, MOST_REMEMBERED) };
  });
}

export function clearViewHistory() {
  useStore.setState({ views: [] });
}
