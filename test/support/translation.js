import { isActive } from '@lukluk/domain/translation/jobs';
import { eventually } from './eventually.js';

export const startTranslation = (shop, fields) =>
  shop.owner.post('/translation-jobs', { businessId: shop.id, direction: 'en-fr', ...fields });

export const ended = (shop, { id }) =>
  eventually(async () => {
    const job = await shop.owner.get(`/translation-jobs/${id}`);
    return !isActive(job) && job;
  });

/** Runs a job, into French unless told otherwise, and returns it as it ended. */
export const translate = async (shop, fields) => ended(shop, await startTranslation(shop, fields));
