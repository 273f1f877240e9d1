import { setStringAsync } from 'expo-clipboard';

/** Opens the browser's share sheet or, where there is none, copies the link. */
export async function shareLink({ title, url }) {
  try {
    await navigator.share({ title, url });
    return 'shared';
  } catch (error) {
    if (error.name === 'AbortError') return 'dismissed';
    await setStringAsync(url);
    return 'copied';
  }
}
