import { shopPath } from '@lukluk/domain/sharing/links';
import { useTranslation } from 'react-i18next';
import { LinkButtons } from '../../../components/documents/LinkButtons';
import { Button, ErrorNotice, OfflineReason, Screen, Section } from '../../../components/kit';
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
  const savePoster = useSavePoster(shop);
  const saveQrCode = useSaveQrCode(shop);

  return (
    <Screen title={t('share.title')} width="narrow">
      <QrCard shop={shop} link={link} />
      <LinkButtons title={shop.name} path={shopPath(shop)} />
      <Section title={t('share.print')} hint={t('share.printHint')}>
        <SaveButton save={savePoster} icon="print-outline" label={t('share.poster')} />
        <SaveButton save={saveQrCode} icon="qr-code-outline" label={t('share.picture')} />
        <OfflineReason />
      </Section>
    </Screen>
  );
}
