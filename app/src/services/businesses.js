import { getBusiness } from '@lukluk/domain/businesses/endpoints';
import { useApiQuery } from './queries';

export const useBusiness = (businessId) =>
  useApiQuery(getBusiness, { queryKey: ['business', businessId], params: { businessId } });
