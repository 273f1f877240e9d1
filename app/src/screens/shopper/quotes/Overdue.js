import { isOverdue } from '@lukluk/domain/quotes/waiting';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components/kit';
import { useServerNow } from '../../../services/clock';

/** Offers other shops for a request that has waited too long. */
export function Overdue({ request }) {
  const { t } = useTranslation('quotes');
  if (!isOverdue(request, useServerNow([]))) return null;
  return (
    <Notice tone="warning" title={t('overdue.title')} message={t('overdue.message')}>
      <Button
        small
        label={t('overdue.action')}
        to={{ screen: 'List', params: { requestId: request.id } }}
      />
    </Notice>
  );
}
