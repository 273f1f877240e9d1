import { dealEnds, reviewGroup } from '@lukluk/domain/cart/review';
import { roomForShops } from '@lukluk/domain/comparisons/askPlans';
import { compareOffers } from '@lukluk/domain/comparisons/compare';
import { MAX_OFFERS } from '@lukluk/domain/comparisons/limits';
import {
  listOfCartGroup,
  listOfComparison,
  listOfRequest,
} from '@lukluk/domain/comparisons/wantedLists';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, hasContent, QueryPlaceholder, Screen } from '../../../components/kit';
import { useCartRecheck } from '../../../services/cart';
import { useServerNow } from '../../../services/clock';
import { useComparison } from '../../../services/comparisons';
import { useRequest } from '../../../services/quotes';
import { useCartGroup } from '../../../stores/cart';
import { serverNow } from '../../../stores/serverClock';
import { AskFlow } from './AskFlow';

function CannotAsk({ reason = 'nothing' }) {
  const { t } = useTranslation('comparisons');
  return (
    <Screen title={t('ask.title')}>
      <EmptyState
        icon="git-compare-outline"
        title={t(`ask.${reason}.title`)}
        message={t(`ask.${reason}.message`, { max: MAX_OFFERS })}
      >
        <Button label={t('myQuotes.title', { ns: 'quotes' })} to={{ screen: 'MyQuotes' }} />
      </EmptyState>
    </Screen>
  );
}

function FromGroup({ group }) {
  useCartRecheck(group.shop.id);
  const { request } = reviewGroup(group, useServerNow(dealEnds(group)));
  return <AskFlow list={listOfCartGroup(group, request)} />;
}

/** The list is made once: a retry must send the same, even if the first try got through. */
function FromLoaded({ makeList }) {
  const [list] = useState(makeList);
  if (list.items.length === 0) return <CannotAsk />;
  return roomForShops(list) > 0 ? <AskFlow list={list} /> : <CannotAsk reason="full" />;
}

function FromQuery({ query, toList }) {
  const { t } = useTranslation('comparisons');
  if (hasContent(query)) return <FromLoaded makeList={() => toList(query.data)} />;
  return (
    <Screen title={t('ask.title')}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}

function FromRequest({ requestId }) {
  return <FromQuery query={useRequest(requestId)} toList={listOfRequest} />;
}

function FromComparison({ comparisonId }) {
  const toList = (stored) => listOfComparison({ ...stored, ...compareOffers(stored, serverNow()) });
  return <FromQuery query={useComparison(comparisonId)} toList={toList} />;
}

export function AskOtherShopsScreen({ route }) {
  const { cartShopId, requestId, comparisonId } = route.params ?? {};
  const group = useCartGroup(cartShopId);
  if (comparisonId) return <FromComparison key={comparisonId} comparisonId={comparisonId} />;
  if (requestId) return <FromRequest key={requestId} requestId={requestId} />;
  return group ? <FromGroup group={group} /> : <CannotAsk />;
}
