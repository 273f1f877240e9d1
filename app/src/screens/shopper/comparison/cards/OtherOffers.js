import { STANDINGS } from '@lukluk/domain/comparisons/offers';
import { formatVatu } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import { Card, Footnote, makeStyles, Row, Stack, Text } from '../../../../components/kit';
import { OfferButton } from '../actions';
import { OfferBadges, Validity } from '../badges';
import { useShownComparison } from '../ComparisonContext';
import { OfferTerms } from '../offerParts';

function OfferCard({ offer }) {
  const { t } = useTranslation('comparisons');
  const { verdict, itemCount, open } = useShownComparison();
  const { requestId, heading, standing, totalVt, rowsInFull } = offer;
  const againstBest = {
    complete: `+${formatVatu(totalVt - verdict.totalVt)}`,
    incomplete: t('offer.inFull', { rowsInFull, count: itemCount }),
  }[standing];
  return (
    <Card gap="sm" onPress={() => open('offer', { requestId })}>
      <Row align="flex-start">
        <Text variant="strong" grow>
          {heading}
        </Text>
        {againstBest ? (
          <Text variant="strong">{formatVatu(totalVt)}</Text>
        ) : (
          <OfferBadges offer={offer} />
        )}
      </Row>
      {againstBest && (
        <>
          <Row wrap justify="space-between">
            <OfferBadges offer={offer} />
            <Footnote>{againstBest}</Footnote>
          </Row>
          <OfferTerms offer={offer} numberOfLines={2}>
            <Validity offer={offer} wording="brief" />
          </OfferTerms>
        </>
      )}
      {!againstBest && totalVt !== null && <Footnote>{t('offer.was', offer)}</Footnote>}
    </Card>
  );
}

/** All but the best offers, under a heading for each standing, with the fullest first. */
export function OtherOffers() {
  const { t } = useTranslation('comparisons');
  const styles = useStyles();
  const { offers, verdict, columnOf } = useShownComparison();
  return STANDINGS.map((standing) => {
    const group = offers
      .filter((offer) => offer.standing === standing && !columnOf(offer).isBest)
      .sort((a, b) => b.rowsInFull - a.rowsInFull);
    if (group.length === 0) return null;
    const context = group.every(({ totalVt }) => totalVt < verdict.totalVt) ? 'lower' : undefined;
    return (
      <Stack key={standing} gap="sm">
        {standing !== 'complete' && (
          <Text variant="overline" color="muted" level={2} style={styles.heading}>
            {t(`standings.${standing}`, { context })}
          </Text>
        )}
        {group.map((offer) => (
          <Stack key={offer.requestId} gap="xs">
            <OfferCard offer={offer} />
            {offer.state === 'expired' && <OfferButton small variant="soft" offer={offer} />}
          </Stack>
        ))}
      </Stack>
    );
  });
}

const useStyles = makeStyles(({ space }) => ({
  heading: { marginTop: space.xs },
}));
