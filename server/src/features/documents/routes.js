import { getDownload, getSharedPdf } from '@lukluk/domain/documents/endpoints';
import { route } from '../../plumbing/http/route.js';
import { readDownload } from './downloads.js';
import { documentHandler } from './drawing.js';
import { KINDS, paperDrawing } from './kinds.js';
import { makeLink, readLink, withdrawLink } from './links.js';
import { keepUnlisted } from './tokens.js';
import { drawShared } from './visits.js';

function routesOfKind(services, kind) {
  const { endpoints, idParam } = KINDS[kind];

  const drawing = paperDrawing(services, 'pdf', ({ params, query, user }) => ({
    kind,
    id: params[idParam],
    language: query.language ?? user.language,
    moves: query.moves,
  }));
  const linkRoute = (endpoint, act) =>
    route(endpoint, ({ params, user }) =>
      act(services.db, { kind, id: params[idParam], shopperId: user.id }),
    );

  return [
    route(endpoints.getPdf, documentHandler(services, drawing)),
    linkRoute(endpoints.getLink, readLink),
    linkRoute(endpoints.makeLink, makeLink),
    linkRoute(endpoints.withdrawLink, withdrawLink),
  ];
}

export function documentRoutes(services) {
  return [
    ...Object.keys(KINDS).flatMap((kind) => routesOfKind(services, kind)),

    route(getSharedPdf, async (call) => {
      const { name, bytes } = await drawShared(services, 'pdf', call);
      call.response.attachment(name).send(bytes);
    }),

    route(getDownload, async ({ params, now, response }) => {
      const { name, bytes } = await readDownload(services.db, params, now);
      keepUnlisted(response).attachment(name).send(bytes);
    }),
  ];
}
