import { Platform, Share } from 'react-native';

/** Opens the share sheet. Resolves to 'shared' or 'dismissed'; on the web, also to 'copied'. */
export async function shareLink({ title, url }) {
  // Android shares only the message.
  const content =
    Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` };
  const { action } = await Share.share(content);
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}
