import { can } from '@lukluk/domain/businesses/roles';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/errorText';
import { useUnblockSender } from '../../services/blocking';
import { Button, ListRow, toast } from '../kit';
import { useShopTimeText } from '../quotes/hooks';

export function BlockedSender({ business, block }) {
  const { t } = useTranslation('desk');
  const timeText = useShopTimeText(business);
  const errorText = useErrorText();
  const unblocking = useUnblockSender(business.id, block.id);
  const onError = (error) => toast(errorText(error), { failed: true });
  return (
    <ListRow
      title={block.name}
      subtitle={t('blocking.since', { day: timeText(block.createdAt, 'date') })}
      trailing={
        can(business.role, 'replyToQuotes') && (
          <Button
            small
            needsNetwork
            variant="secondary"
            label={t('blocking.unblock')}
            busy={unblocking.isPending}
            onPress={() => unblocking.mutate(undefined, { onError })}
          />
        )
      }
    />
  );
}
