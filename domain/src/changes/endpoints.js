import { endpoint } from '../api/endpoint.js';
import { pageOf, pageQuery } from '../api/paging.js';
import { changeShape } from './shapes.js';

const access = 'editCatalog';

export const listChanges = endpoint('GET /businesses/:businessId/changes', {
  access,
  query: pageQuery(),
  reply: pageOf(changeShape),
});

/** It also needs the right to make that kind of change. A second call only repeats the reply. */
export const undoChange = endpoint('POST /businesses/:businessId/changes/:changeId/undo', {
  access,
  creates: false,
  reply: changeShape,
});
