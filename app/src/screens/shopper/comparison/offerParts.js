import { dotted } from '@lukluk/domain/catalog/wording';
import { formatVatu } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import { ShopLogo } from '../../../components/catalog/ShopLogo';
import { Icon, makeStyles, Notice, Row, Stack, Text } from '../../../components/kit';
import { useShownComparison } from './ComparisonContext';
import { useOfferWords } from './useOfferWords';

export function OfferHeadline({ offer: { shop, totalVt }, hasChevron }) {
  return (
    <Row gap="md">
      <ShopLogo shop={shop} />
      <Stack gap="none" grow>
        <Row>
          <Text variant="subheading" grow>
            {shop.name}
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
  const { changes } = useOfferWords(offer);
  return (
    <>
      {changes.length > 0 && (
        <Text variant="small" color="muted" numberOfLines={numberOfLines}>
          {dotted(...changes)}
        </Text>
      )}
      {offer.quotation?.message ? (
        <Text variant="small" numberOfLines={numberOfLines}>
          {t('offer.message', { message: offer.quotation.message })}
        </Text>
      ) : null}
    </>
  );
}

export function OfferTerms({ offer, numberOfLines, children }) {
  const styles = useStyles();
  const { delivery, vat } = useOfferWords(offer);
  return (
    <Stack gap="xxs">
      <Row wrap gap="none" style={styles.terms}>
        {(offer.totalVt === null ? [] : [delivery, vat('brief')]).map((term) => (
          <Text key={term} variant="small" color="muted">
            {term}
          </Text>
        ))}
        {children}
      </Row>
      <OfferRemarks offer={offer} numberOfLines={numberOfLines} />
    </Stack>
  );
}

export function Shortfalls({ offer, children }) {
  const { t } = useTranslation('comparisons');
  const { itemCount } = useShownComparison();
  const { lacks } = useOfferWords(offer);
  if (offer.shortfalls.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('offer.inFull', { rowsInFull: offer.rowsInFull, count: itemCount })}
      message={lacks().join('\n')}
    >
      {children}
    </Notice>
  );
}

const useStyles = makeStyles(({ space }) => ({
  terms: { columnGap: space.md },
}));
