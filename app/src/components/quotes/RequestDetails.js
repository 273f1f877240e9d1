import { isRefused } from '@lukluk/domain/quotes/states';
import { neededByText } from '@lukluk/domain/quotes/wording';
import { useTranslation } from 'react-i18next';
import { DELIVERY_ICONS } from '../catalog/ShopDetails';
import { ListGroup, ListRow, Section } from '../kit';

const filledRows = (rows) =>
  rows.filter(({ subtitle }) => subtitle).map((row) => <ListRow key={row.icon} {...row} />);

/** A request's delivery, note and buyer, and its shop's terms. Its children are more rows. */
export function RequestDetails({ request, side, children }) {
  const { t, i18n } = useTranslation('quotes');
  const { deliveryMethod, deliveryNote, deliveryAddress, note, organisation, orderNumber } =
    request;
  const offer = isRefused(request) ? null : request.quotation;
  const terms = filledRows([
    { icon: 'card-outline', title: t('shopTerms.paymentDetails'), subtitle: offer?.paymentDetails },
    { icon: 'document-text-outline', title: t('shopTerms.terms'), subtitle: offer?.terms },
    { icon: 'receipt-outline', title: t('shopTerms.taxNumber'), subtitle: offer?.taxNumber },
  ]);
  return (
    <>
      <Section title={t('quote.details')}>
        <ListGroup>
          <ListRow
            icon={DELIVERY_ICONS[deliveryMethod]}
            title={t(`delivery.${deliveryMethod}`)}
            subtitle={deliveryNote}
          />
          {request.neededBy && (
            <ListRow icon="calendar-outline" title={neededByText(i18n.language, request)} />
          )}
          {filledRows([
            { icon: 'location-outline', title: t('delivery.address'), subtitle: deliveryAddress },
            {
              icon: 'chatbubble-outline',
              title: t('quote.note', { context: side }),
              subtitle: note,
            },
            { icon: 'business-outline', title: t('buyer.organisation'), subtitle: organisation },
            { icon: 'receipt-outline', title: t('buyer.orderNumber'), subtitle: orderNumber },
          ])}
          {children}
        </ListGroup>
      </Section>
      {terms.length > 0 && (
        <Section title={t('shopTerms.title')}>
          <ListGroup>{terms}</ListGroup>
        </Section>
      )}
    </>
  );
}
