import { useTranslation } from 'react-i18next';
import { Notice, Stack } from '../../../components/kit';
import { RequestCard } from '../../../components/quotes/RequestCard';

/** The receipt for the groups that have just left the cart. */
export function SentRequests({ requests }) {
  const { t } = useTranslation('quotes');
  return (
    <Stack>
      <Notice
        tone="success"
        title={t('cart.sentTitle', { count: requests.length })}
        message={t('cart.sentMessage')}
      />
      {requests.map((request) => (
        <RequestCard
          key={request.id}
          request={request}
          to={{ screen: 'Quote', params: { requestId: request.id } }}
        />
      ))}
    </Stack>
  );
}
