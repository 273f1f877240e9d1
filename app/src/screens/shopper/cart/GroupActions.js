import { MAX_REQUEST_LINES } from '@lukluk/domain/quotes/limits';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  Footnote,
  Notice,
  OfflineReason,
  Stack,
} from '../../../components/kit';
import { Unconfirmed } from '../../../components/quotes/Unconfirmed';

// The other blocks are named beside their fields, which may be out of sight.
const BLOCKS_OF_LINES = ['bad_quantity', 'unavailable_lines', 'too_many_lines'];

export const CART_AS_LIST = { screen: 'List', params: { from: 'cart' } };

/** A group's buttons, under the reason why it was not sent. */
export const GroupActions = memo(function GroupActions({
  shopId,
  isLocked,
  block,
  progress,
  onSend,
  isOnlyGroup,
}) {
  const { t } = useTranslation('quotes');
  const { isSending, showsBlock, error } = progress;
  const send = () => onSend(shopId);
  if (isLocked && !isSending) return <Unconfirmed onPress={send} />;

  const blockKey = BLOCKS_OF_LINES.includes(block)
    ? `cart.blocks.${block}`
    : 'errors.invalid_input';
  return (
    <Stack gap="sm">
      {showsBlock && block && (
        <Notice tone="danger" message={t(blockKey, { max: MAX_REQUEST_LINES })} />
      )}
      <ErrorNotice error={error} namespace="quotes" />
      <OfflineReason />
      <Button needsNetwork label={t('cart.request')} busy={isSending} onPress={send} />
      {isOnlyGroup && !isSending && (
        <Button
          variant="soft"
          label={t('askOthers')}
          to={CART_AS_LIST}
          disabled={block === 'bad_quantity'}
        />
      )}
      <Footnote align="center">{t('cart.noCommitment')}</Footnote>
    </Stack>
  );
});
