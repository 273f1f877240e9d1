import { MAX_REQUEST_LINES } from '@lukluk/domain/quotes/limits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Notice, OfflineReason, Stack, Text } from '../../../components/kit';

// The other blocks are shown beside their fields.
const BLOCKS_OF_LINES = ['unavailable_lines', 'too_many_lines'];

function Unconfirmed({ onSend }) {
  const { t } = useTranslation('quotes');
  return (
    <Stack gap="sm">
      <Notice tone="warning" title={t('cart.unconfirmedTitle')} message={t('cart.unconfirmed')} />
      <OfflineReason />
      <Button needsNetwork icon="refresh" label={t('cart.sendAgain')} onPress={onSend} />
    </Stack>
  );
}

/** A group's buttons, under the reason why it was not sent. */
export function GroupActions({ group, block, progress, onSend, onBlocked }) {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const { isSending, showsBlock, error } = progress;
  if (group.attempt && !isSending) return <Unconfirmed onSend={onSend} />;

  const askOthers = () => navigation.navigate('AskOtherShops', { cartShopId: group.shop.id });
  return (
    <Stack gap="sm">
      {showsBlock && BLOCKS_OF_LINES.includes(block) && (
        <Notice tone="danger" message={t(`cart.blocks.${block}`, { max: MAX_REQUEST_LINES })} />
      )}
      <ErrorNotice error={error} namespace="quotes" />
      <OfflineReason />
      <Button needsNetwork label={t('cart.request')} busy={isSending} onPress={onSend} />
      <Button
        needsNetwork
        variant="soft"
        label={t('askOthers')}
        disabled={isSending}
        onPress={block ? onBlocked : askOthers}
      />
      <Text variant="small" color="muted" align="center">
        {t('cart.noCommitment')}
      </Text>
    </Stack>
  );
}
