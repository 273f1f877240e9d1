import { MAX_REQUEST_LINES } from '@lukluk/domain/quotes/limits';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Notice, OfflineReason, Stack, Text } from '../../../components/kit';
import { Unconfirmed } from '../../../components/quotes/Unconfirmed';

// The other blocks are shown beside their fields.
const BLOCKS_OF_LINES = ['bad_quantity', 'unavailable_lines', 'too_many_lines'];

/** A group's buttons, under the reason why it was not sent. */
export function GroupActions({ group, block, progress, onSend, children }) {
  const { t } = useTranslation('quotes');
  const { isSending, showsBlock, error } = progress;
  if (group.attempt && !isSending) return <Unconfirmed onPress={onSend} />;

  return (
    <Stack gap="sm">
      {showsBlock && BLOCKS_OF_LINES.includes(block) && (
        <Notice tone="danger" message={t(`cart.blocks.${block}`, { max: MAX_REQUEST_LINES })} />
      )}
      <ErrorNotice error={error} namespace="quotes" />
      <OfflineReason />
      <Button needsNetwork label={t('cart.request')} busy={isSending} onPress={onSend} />
      {!isSending && children}
      <Text variant="small" color="muted" align="center">
        {t('cart.noCommitment')}
      </Text>
    </Stack>
  );
}
