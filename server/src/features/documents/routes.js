import { getDownload } from '@lukluk/domain/documents/endpoints';
import { route } from '../../plumbing/http/route.js';
import { readDownload } from './downloads.js';
import { documentHandler } from './drawing.js';
import { KINDS, paperDrawing } from './kinds.js';
import { keepUnlisted } from './tokens.js';

function routesOfKind(services, kind) {
  const { endpoints, idParam } = KINDS[kind];

  const drawing = paperDrawing(services, 'pdf', ({ params, query, user }) => ({
    kind,
    id: params[idParam],
    language: query.language ?? user.language,
  }));
  return [route(endpoints.getPdf, documentHandler(services, drawing))];
}

export function documentRoutes(services) {
  return [
    ...Object.keys(KINDS).flatMap((kind) => routesOfKind(services, kind)),

    route(getDownload, async ({ params, now, response }) => {
      const { name, bytes } = await readDownload(services.db, params, now);
      keepUnlisted(response).attachment(name).send(bytes);
    }),
  ];
}
