import { useTranslation } from 'react-i18next';
import { DELIVERY_ICONS } from '../catalog/ShopDetails';
import { ListGroup, ListRow, Section } from '../kit';

/** The delivery that a request chose, and its note. */
export function RequestDetails({ request, side }) {
  const { t } = useTranslation('quotes');
  const { deliveryMethod, deliveryNote, deliveryAddress, note } = request;
  return (
    <Section title={t(note ? 'delivery.titleWithNote' : 'delivery.title')}>
      <ListGroup>
        <ListRow
          icon={DELIVERY_ICONS[deliveryMethod]}
          title={t(`delivery.${deliveryMethod}`)}
          subtitle={deliveryNote}
        />
        {deliveryAddress ? (
          <ListRow
            icon="location-outline"
            title={t('delivery.address')}
            subtitle={deliveryAddress}
          />
        ) : null}
        {note ? (
          <ListRow
            icon="chatbubble-outline"
            title={t('quote.note', { context: side })}
            subtitle={note}
          />
        ) : null}
      </ListGroup>
    </Section>
  );
}
