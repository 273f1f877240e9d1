import { isSteepCut, MAX_PERCENT_OFF, savesOn } from '@lukluk/domain/deals/planner/terms';
import { addsVat } from '@lukluk/domain/money/vat';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNameOf } from '../../../components/catalog/hooks';
import { AmountField, NumberField } from '../../../components/form';
import { Row, Stack, Text } from '../../../components/kit';
import { dealOf } from './offeredProducts';

export const takesOffer = (product, { setsPrices }) => setsPrices && product.priceVt !== null;

function doubtAbout({ priceVt: regularVt }, { setPriceVt, bundle }) {
  const offers = [setPriceVt !== null && { priceVt: setPriceVt }, bundle].filter(Boolean);
  if (offers.some((offer) => !savesOn(regularVt, offer))) return 'notLower';
  return offers.some((offer) => isSteepCut(regularVt, offer)) ? 'steep' : null;
}

/** A product's set price, its multi-buy, or both where it has both. */
export function OfferFields({ product, shop, entry }) {
  const { t } = useTranslation('planner');
  const name = useNameOf()(product);
  const { id } = product;
  if (!takesOffer(product, entry)) return null;

  const doubt = doubtAbout(product, dealOf(entry));
  const suffix = t(addsVat(shop) ? 'products.vatuPlusVat' : 'products.vatu');
  return (
    <Stack gap="xs">
      {(!entry.bundle || entry.price !== undefined) && (
        <AmountField
          name={`prices.${id}`}
          label={t('products.priceOf', { name })}
          hideLabel
          placeholder={t('products.price')}
          suffix={suffix}
        />
      )}
      {entry.bundle && (
        <Row align="flex-start" gap="xs">
          <NumberField
            name={`bundles.${id}.qty`}
            label={t('products.bundleQtyOf', { name })}
            hideLabel
            suffix={t('products.for')}
            style={styles.qty}
          />
          <AmountField
            name={`bundles.${id}.priceVt`}
            label={t('products.bundlePriceOf', { name })}
            hideLabel
            suffix={suffix}
            grow
          />
        </Row>
      )}
      {doubt && (
        <Text variant="small" color="warning">
          {t(`products.${doubt}`, { max: MAX_PERCENT_OFF })}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ qty: { width: 104 } });
