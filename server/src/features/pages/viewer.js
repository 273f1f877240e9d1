import { VIEWER_COOKIE } from '@lukluk/domain/pages/firstScreen';
import { LANGUAGES } from '@lukluk/domain/text/languages';
import { parse as parseCookies } from 'cookie';
import { z } from 'zod/v3';

export const VIEWER_HEADERS = ['Accept-Language', 'Cookie', 'User-Agent'];

const USUAL_PHONE = { width: 360, height: 740 };
const USUAL_COMPUTER = { width: 1280, height: 800 };
const VANUATU_OFFSET = 11 * 60;

const pixels = z.coerce.number().int().min(200).max(8000);

const COOKIE_FIELDS = {
  language: z.enum(LANGUAGES),
  scheme: z.enum(['light', 'dark']),
  width: pixels,
  height: pixels,
  utcOffset: z.coerce.number().int(),
};

/** The Viewer that a request's cookie describes. What it leaves out is guessed from the headers. */
export function readViewer(request) {
  const viewer = {
    language: request.acceptsLanguages(LANGUAGES) || LANGUAGES[0],
    scheme: 'light',
    utcOffset: VANUATU_OFFSET,
    ...(request.get('user-agent')?.includes('Mobi') ? USUAL_PHONE : USUAL_COMPUTER),
  };
  const told = new URLSearchParams(parseCookies(request.get('cookie') ?? '')[VIEWER_COOKIE]);
  for (const [name, schema] of Object.entries(COOKIE_FIELDS)) {
    viewer[name] = schema.safeParse(told.get(name) ?? undefined).data ?? viewer[name];
  }
  return viewer;
}
