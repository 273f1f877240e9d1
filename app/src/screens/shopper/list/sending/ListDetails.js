import { needsAddress } from '@lukluk/domain/businesses/delivery';
import { listMethod, methodsAmong } from '@lukluk/domain/lists/askPlans';
import { useTranslation } from 'react-i18next';
import { MomentInput } from '../../../../components/form';
import { Card, IconButton, RadioGroup, Row } from '../../../../components/kit';
import { DeliveryAddress } from '../../../../components/quotes/DeliveryAddress';
import { DeliveryPicker } from '../../../../components/quotes/DeliveryPicker';
import { OptionalDetails } from '../../../../components/quotes/OptionalDetails';
import { ListName } from '../ListName';

function SharedMethod({ shops, method, ...props }) {
  const { t } = useTranslation('lists');
  if (shops.length === 1) return <DeliveryPicker shop={shops[0]} method={method} {...props} />;
  const options = methodsAmong(shops).map(({ method: value, shopCount: count }) => ({
    value,
    label: t(`quotes:delivery.${value}`),
    hint: count < shops.length && t('send.offeredBy', { count, total: shops.length }),
  }));
  return (
    <RadioGroup label={t('quotes:delivery.method')} options={options} value={method} {...props} />
  );
}

export function ListDetails({ list, plans, today, showsErrors, onChange }) {
  const { t } = useTranslation('lists');
  const { details } = list;
  const shops = plans.map(({ shop }) => shop);
  const method = listMethod(list, shops);
  const errorIf = (isWrong, key) => (showsErrors && isWrong ? t(key, { ns: 'quotes' }) : undefined);
  const merge = (field, changes) =>
    onChange((before) => ({ ...before, [field]: { ...before[field], ...changes } }));
  const setDetails = (changes) => merge('details', changes);

  return (
    <Card gap="lg">
      <SharedMethod
        shops={shops}
        method={method}
        error={errorIf(!method, 'cart.blocks.no_delivery')}
        onChange={(deliveryMethod) => setDetails({ deliveryMethod })}
      />
      {plans
        .filter(({ lacksMethod }) => lacksMethod)
        .map(({ shop, delivery }) => (
          <DeliveryPicker
            key={shop.id}
            label={t('send.lacksMethod', { shop: shop.name })}
            shop={shop}
            method={delivery?.method}
            error={errorIf(!delivery, 'cart.blocks.no_delivery')}
            onChange={(other) => merge('otherMethods', { [shop.id]: other })}
          />
        ))}
      {plans.some(({ delivery }) => delivery && needsAddress(delivery.method)) && (
        <DeliveryAddress
          value={details.deliveryAddress}
          error={errorIf(!details.deliveryAddress.trim(), 'cart.blocks.no_address')}
          onChange={(deliveryAddress) => setDetails({ deliveryAddress })}
        />
      )}
      <Row align="flex-end">
        <MomentInput
          grow
          mode="date"
          label={t('send.neededBy')}
          min={today}
          value={details.neededBy}
          error={errorIf(details.neededBy && details.neededBy < today, 'errors.date_in_past')}
          onChange={(neededBy) => setDetails({ neededBy })}
        />
        {details.neededBy ? (
          <IconButton
            icon="close"
            label={t('send.noDay')}
            onPress={() => setDetails({ neededBy: '' })}
          />
        ) : null}
      </Row>
      {shops.length > 1 && !list.sentAs && <ListName list={list} onChange={onChange} />}
      <OptionalDetails
        details={details}
        noteLabel={t('send.note', { count: shops.length })}
        onChange={setDetails}
      />
    </Card>
  );
}
