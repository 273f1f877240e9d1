import { can } from '@lukluk/domain/businesses/roles';
import { useTranslation } from 'react-i18next';
import { useUnblockSender } from '../../services/blocking';
import { Button, ListRow, useErrorToast } from '../kit';
import { useShopTimeText } from '../quotes/hooks';

export function BlockedSender({ business, block }) {
  const { t } = useTranslation('desk');
  const timeText = useShopTimeText(business);
  const onError = useErrorToast();
  const unblocking = useUnblockSender(business.id, block.id);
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
