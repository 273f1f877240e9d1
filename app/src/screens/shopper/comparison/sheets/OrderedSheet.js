import { dotted } from '@lukluk/domain/catalog/wording';
import { sumOf } from '@lukluk/domain/money/amounts';
import { formatVatu } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import { ShopLogo } from '../../../../components/catalog/ShopLogo';
import {
  Button,
  Footnote,
  ListGroup,
  ListRow,
  Notice,
  Section,
  Sheet,
} from '../../../../components/kit';
import { NextSteps } from '../../../../components/quotes/NextSteps';

function Orders({ requests, onOpen }) {
  const { t } = useTranslation('comparisons');
  return (
    <Section title={t('quotes:next.title')} hint={t('ordered.references')}>
      <ListGroup>
        {requests.map(({ id, shop, reference, order }) => (
          <ListRow
            key={id}
            leading={<ShopLogo shop={shop} size={36} />}
            title={shop.name}
            subtitle={dotted(reference, formatVatu(order.totalVt))}
            to={{ screen: 'Quote', params: { requestId: id } }}
            onPress={onOpen}
          />
        ))}
      </ListGroup>
      <Footnote>{t('quotes:next.payment')}</Footnote>
    </Section>
  );
}

/** What has just been ordered, for how much, and what happens next. */
export function OrderedSheet({ requests, onClose }) {
  const { t } = useTranslation('comparisons');
  const count = requests.length;
  const totalVt = sumOf(requests.map(({ order }) => order.totalVt));
  const title =
    count > 1
      ? t('ordered.title', { orders: count })
      : t('youChose', { shops: requests[0].shop.name });
  const done = <Button label={t('actions.done')} onPress={onClose} />;
  return (
    <Sheet title={title} footer={done} onClose={onClose}>
      <Notice tone="success" message={t('ordered.total', { count, totalVt })} />
      {count > 1 ? (
        <Orders requests={requests} onOpen={onClose} />
      ) : (
        <NextSteps request={requests[0]} />
      )}
    </Sheet>
  );
}
