// What runs in the worker pool.
import { withDatabase } from '../../plumbing/workers/withDatabase.js';
import * as photos from './photos/matches.js';
import { readSuggestions } from './variants/suggestions.js';

export const matchPhotos = withDatabase((db, { businessId, files }) =>
  photos.matchPhotos(db, businessId, files),
);

export const suggestGroups = withDatabase((db, { businessId, ...page }) =>
  readSuggestions(db, businessId, page),
);
