import { verdictSentences } from '@lukluk/domain/comparisons/view/reasons';
import { Card, IconTile, OfflineReason, Row, Stack, Touchable } from '../../../../components/kit';
import { useLanguage } from '../../../../stores/preferences';
import { OfferButton } from '../actions';
import { OfferBadges, Validity } from '../badges';
import { useShownComparison } from '../ComparisonContext';
import { OfferHeadline, OfferTerms } from '../offerParts';
import { Sentences } from '../Verdict';

const VERDICT_TILES = {
  tie: { name: 'git-compare-outline', tone: 'info' },
  none_complete: { name: 'alert-circle-outline', tone: 'warning' },
  waiting: { name: 'hourglass-outline', tone: 'info' },
  none_open: { name: 'time-outline', tone: 'neutral' },
};

function BestOffer({ offer, children }) {
  const { chosenRequestId, open } = useShownComparison();
  return (
    <Card highlighted={!chosenRequestId}>
      <Row wrap justify="space-between">
        <OfferBadges offer={offer} />
        <Validity offer={offer} />
      </Row>
      <Touchable onPress={() => open('offer', { requestId: offer.requestId })}>
        <OfferHeadline offer={offer} hasChevron />
      </Touchable>
      <Stack gap="xs">
        {children}
        <OfferTerms offer={offer} numberOfLines={3} />
      </Stack>
      <OfferButton offer={offer} />
      {!chosenRequestId && <OfflineReason />}
    </Card>
  );
}

/** The verdict: on the best offer's card, or on one of its own where there is no single best. */
export function BestOffers() {
  const language = useLanguage();
  const comparison = useShownComparison();
  const { verdict, view, offerOf } = comparison;
  const tile = VERDICT_TILES[verdict.code];
  return (
    <>
      {tile && (
        <Card>
          <Row gap="md">
            <IconTile size={44} {...tile} />
            <Stack grow>
              <Sentences parts={view.verdict} />
            </Stack>
          </Row>
        </Card>
      )}
      {verdict.requestIds.map(offerOf).map((offer) => (
        <BestOffer key={offer.requestId} offer={offer}>
          {!tile && <Sentences parts={verdictSentences(language, comparison, { onCard: true })} />}
        </BestOffer>
      ))}
    </>
  );
}
