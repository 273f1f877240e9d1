import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { Button, Row, toast, useShareLink } from '../kit';

/** Share and Copy, for the link to `path`. `variant` is that of Share. */
export function LinkButtons({ title, path, variant }) {
  const { t } = useTranslation('documents');
  const url = useApi().urlOf(path);
  const shareLink = useShareLink();

  async function copy() {
    if (await setStringAsync(url)) toast(t('linkCopied'));
  }

  return (
    <Row wrap>
      <Button
        grow
        variant={variant}
        icon="share-social-outline"
        label={t('actions.share')}
        onPress={() => shareLink({ title, path })}
      />
      <Button grow variant="secondary" icon="link-outline" label={t('link.copy')} onPress={copy} />
    </Row>
  );
}
