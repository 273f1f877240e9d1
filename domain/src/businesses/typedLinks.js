// A shop's WhatsApp and Facebook page, from whatever its owner typed or pasted. Only a number and a
// page's name are kept, so neither can lead a shopper to another site.
import { normalizePhone } from '../accounts/phone.js';
import { invalidField } from '../api/problem.js';

const CHAT_LINK =
  /^(?:https?:\/\/)?(?:wa\.me\/|(?:api|web)\.whatsapp\.com\/send\/?\?phone=)(?:\+|%2B)?(\d+)/i;

/** "771 2345" and "wa.me/6787712345" are both "+6787712345". A blank stays as it is. */
export function normalizeWhatsapp(typed) {
  const digits = CHAT_LINK.exec(typed)?.[1];
  return normalizePhone(digits ? `+${digits}` : typed, 'whatsapp');
}

const FACEBOOK = /^(?:https?:\/\/)?(?:[a-z-]+\.)?(?:facebook\.com|fb\.com|fb\.me|m\.me)(?:\/|$)/i;
const NAME = String.raw`[\p{L}\p{N}][\p{L}\p{N}._%-]*`;
// Other .php addresses are Facebook's own, and some of them lead on to any site.
const PAGE = new RegExp(
  String.raw`^(?:profile\.php\?id=\d+|(?:people|pages)(?:/${NAME}){2,3}|(?:p|groups|share)(?:/${NAME}){1,2}|(?![^/?]*\.php)[\p{L}\p{N}][\p{L}\p{N}._-]*)(?=$|[/?&#])`,
  'iu',
);
const ANOTHER_SITE = /[/?&#:]|^www\./i;

/** "@banyan" and "m.facebook.com/banyan/about" are both "https://www.facebook.com/banyan". */
export function normalizeFacebook(typed) {
  if (!typed) return typed;
  const isOnFacebook = FACEBOOK.test(typed) || !ANOTHER_SITE.test(typed);
  const page = isOnFacebook && PAGE.exec(typed.replace(FACEBOOK, '').replace(/^@/, ''))?.[0];
  if (!page)
    throw invalidField('facebook', 'bad_facebook', 'is not the address of a Facebook page');
  return `https://www.facebook.com/${page}`;
}
