import { shopPath } from '@lukluk/domain/sharing/links';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  OfflineReason,
  Row,
  Screen,
  Section,
  toast,
  useShareLink,
} from '../../../components/kit';
import { useBusiness } from '../../../services/businesses';
import { useSavePoster, useSaveQrCode, useShopLink } from '../../../services/sharing';
import { QrCard } from './QrCard';

function SaveButton({ save, ...props }) {
  return (
    <>
      <Button
        variant="secondary"
        needsNetwork
        busy={save.isPending}
        onPress={() => save.mutate()}
        {...props}
      />
      <ErrorNotice error={save.error} />
    </>
  );
}

export function ShareShopScreen({ route }) {
  const { t } = useTranslation('appearance');
  const shop = useBusiness(route.params.businessId).data;
  const link = useShopLink(shop);
  const shareLink = useShareLink();
  const savePoster = useSavePoster(shop);
  const saveQrCode = useSaveQrCode(shop);

  async function copyLink() {
    if (await setStringAsync(link)) toast(t('linkCopied'));
  }

  return (
    <Screen title={t('share.title')} width="narrow">
      <QrCard shop={shop} link={link} />
      <Row wrap>
        <Button
          grow
          icon="share-social-outline"
          label={t('actions.share')}
          onPress={() => shareLink({ title: shop.name, path: shopPath(shop) })}
        />
        <Button
          grow
          variant="secondary"
          icon="link-outline"
          label={t('share.copy')}
          onPress={copyLink}
        />
      </Row>
      <Section title={t('share.print')} hint={t('share.printHint')}>
        <SaveButton save={savePoster} icon="print-outline" label={t('share.poster')} />
        <SaveButton save={saveQrCode} icon="qr-code-outline" label={t('share.picture')} />
        <OfflineReason />
      </Section>
    </Screen>
  );
}
