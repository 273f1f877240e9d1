import { MAX_OFFERS } from '@lukluk/domain/comparisons/limits';
import { askedSoFar } from '@lukluk/domain/lists/askedSoFar';
import { stockistsOf, tickedAmong } from '@lukluk/domain/lists/stockists';
import { useMemo } from 'react';
import { useFindings, useSentAs } from '../../../services/lists';
import { serverNow } from '../../../stores/serverClock';

/**
 * What the shops have of a list (`findings`, `stockists`), which were `asked` and which are `ticked`.
 * Until all of that is known, `pending` is the query that is awaited.
 */
export function useShopsForList(list) {
  const { items, tickedIds, suggests, sentAs } = list;
  const shopIds = (tickedIds ?? suggests.firstIds).slice(0, MAX_OFFERS);
  const { findings, lookUp, areComplete, refresh } = useFindings(items, shopIds);
  const sent = useSentAs(sentAs);
  const asked = askedSoFar(sent.data ?? {}, serverNow());
  const stockists = useMemo(
    () => stockistsOf(findings, items, suggests.town),
    [findings, items, suggests.town],
  );
  const pending = [sentAs && !sent.data && sent, !areComplete && lookUp].find(Boolean);
  return {
    findings,
    stockists,
    asked,
    ticked: tickedAmong(stockists, list, asked),
    pending,
    areKnown: !pending,
    refresh,
  };
}
