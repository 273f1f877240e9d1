import { getDealFigures, getShopFigures } from '@lukluk/domain/figures/endpoints';
import { businessKey } from './businesses';
import { useApiQuery, useResultsMeanwhile } from './queries';

export const useShopFigures = (businessId, days) =>
  useApiQuery(getShopFigures, {
    queryKey: [...businessKey(businessId), 'figures', days],
    params: { businessId },
    query: { days },
    placeholderData: useResultsMeanwhile(),
  });

export const useDealFigures = ({ businessId, id: dealId }) =>
  useApiQuery(getDealFigures, {
    queryKey: [...businessKey(businessId), 'dealFigures', dealId],
    params: { businessId, dealId },
    staleTime: 0,
  });
