import { availableLineIds } from '@lukluk/domain/quotes/orders';
import { useCallback, useState } from 'react';
import { toggled } from '../../../utils/lists';

/** The lines that accepting would take: every available one that the shopper has not unticked. */
export function useLineChoice({ quotation }) {
  const [untickedIds, setUntickedIds] = useState([]);
  const toggle = useCallback((lineId) => setUntickedIds((ids) => toggled(ids, lineId)), []);
  const offeredIds = quotation ? availableLineIds(quotation) : [];
  const isAllowed = Boolean(quotation?.allowsPart) && offeredIds.length > 1;
  const lineIds = offeredIds.filter((id) => !isAllowed || !untickedIds.includes(id));
  return {
    isAllowed,
    lineIds,
    offeredCount: offeredIds.length,
    isPart: lineIds.length < offeredIds.length,
    toggle,
  };
}
