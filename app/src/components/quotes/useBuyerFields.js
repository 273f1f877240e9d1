import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../kit';
import { BuyerFields } from './BuyerFields';

/** Whom an order is made out to, behind one tap: the `fields`, and the `body` once they are opened. */
export function useBuyerFields({ organisation, orderNumber }) {
  const { t } = useTranslation('quotes');
  const [buyer, setBuyer] = useState(null);
  const fields = buyer ? (
    <BuyerFields buyer={buyer} onChange={(changes) => setBuyer({ ...buyer, ...changes })} />
  ) : (
    <Row>
      <Button
        small
        variant="secondary"
        icon="business-outline"
        label={t('buyer.edit')}
        onPress={() => setBuyer({ organisation, orderNumber })}
      />
    </Row>
  );
  return { fields, body: buyer };
}
