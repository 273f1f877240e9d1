import { needsAddress } from '@lukluk/domain/businesses/delivery';
import { dotted } from '@lukluk/domain/catalog/wording';
import { formatVatu } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import { ShopLogo } from '../../../components/catalog/ShopLogo';
import { Footnote, Icon, makeStyles, Notice, Row, Stack, Text } from '../../../components/kit';
import { useShownComparison } from './ComparisonContext';

export function OfferHeadline({ offer: { shop, heading, totalVt }, hasChevron }) {
  return (
    <Row gap="md">
      <ShopLogo shop={shop} />
      <Stack gap="none" grow>
        <Row>
          <Text variant="subheading" grow>
            {heading}
          </Text>
          {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
        </Row>
        {totalVt !== null && (
          <Text variant="title" level={0}>
            {formatVatu(totalVt)}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

/** What a shop changed, and its message. `numberOfLines` cuts each short. */
export function OfferRemarks({ offer, numberOfLines }) {
  const { t } = useTranslation('comparisons');
  const { remarks, message } = useShownComparison().columnOf(offer);
  return (
    <>
      {remarks.length > 0 && (
        <Footnote numberOfLines={numberOfLines}>{dotted(...remarks)}</Footnote>
      )}
      {message ? (
        <Text variant="small" numberOfLines={numberOfLines}>
          {t('offer.message', { message })}
        </Text>
      ) : null}
    </>
  );
}

export function OfferTerms({ offer, numberOfLines, children }) {
  const { t } = useTranslation('comparisons');
  const styles = useStyles();
  const { shop, deliveryMethod, deliveryVt: fee, vatVt: vat } = offer;
  const handover = needsAddress(deliveryMethod) ? 'offer.delivery' : 'offer.collection';
  return (
    <Stack gap="xxs">
      <Row wrap gap="none" style={styles.terms}>
        <Footnote>{t(handover, { fee, context: fee ? undefined : 'free' })}</Footnote>
        <Footnote>
          {t(shop.vatRegistered ? 'offer.vat' : 'offer.noVat', { vat, context: 'brief' })}
        </Footnote>
        {children}
      </Row>
      <OfferRemarks offer={offer} numberOfLines={numberOfLines} />
    </Stack>
  );
}

export function Shortfalls({ offer }) {
  const { t } = useTranslation('comparisons');
  const { itemCount, columnOf } = useShownComparison();
  const { shortfalls } = columnOf(offer);
  if (shortfalls.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('offer.inFull', { rowsInFull: offer.rowsInFull, count: itemCount })}
      message={shortfalls.map((gap) => t(`lacks.${gap.supply}`, gap)).join('\n')}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  terms: { columnGap: space.md },
}));
