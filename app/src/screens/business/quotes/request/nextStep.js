import { can } from '@lukluk/domain/businesses/roles';
import { isMarkable } from '@lukluk/domain/quotes/orders';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../../../components/kit';
import { useRequestStatus } from '../../../../components/quotes/hooks';
import { useBusiness } from '../../../../services/businesses';
import { useInbox } from '../../../../services/inbox';

/** What this member can do next with a request: 'reply', 'mark', 'askManager', or null. */
export function useNextStep(request) {
  const role = useBusiness(request.businessId).data?.role;
  const isOpen = useRequestStatus(request).can('quote');
  if (request.shopSuspended || (!isOpen && !isMarkable(request))) return null;
  if (!can(role, 'replyToQuotes')) return 'askManager';
  return isOpen ? 'reply' : 'mark';
}

/** The new request below this one in the inbox or else the one above it, which has waited longest. */
export function useNextNew({ businessId, id }) {
  const { data = [] } = useInbox(businessId, { state: 'submitted' });
  const others = data.filter((other) => other.id !== id && other.state === 'submitted');
  return others.find((other) => Number(other.id) < Number(id)) ?? others.at(-1);
}

export function ManagersOnly({ request }) {
  const { t } = useTranslation('desk');
  return (
    <Footnote align="center">
      {t(request.order ? 'order.managersOnly' : 'request.managersOnly')}
    </Footnote>
  );
}
