// The operator pays for each text, so the settings say where they may go, and how many.
import { invalidField, Problem } from '@lukluk/domain/api/problem';

const DAY = 24 * 3600;

// Anyone can ask for a code. The rest of the day's texts is kept for those who await a quotation.
const SHARE_FOR_CODES = 0.75;

const NOTICES_PER_NUMBER = { name: 'texts-notices', times: 40, perSeconds: DAY };

const mayText = ({ smsPrefixes }, phone) => smsPrefixes.some((prefix) => phone.startsWith(prefix));

async function takeOne({ rateLimits, logger }, name, times) {
  const isAllowed = await rateLimits.allows({ name, times, perSeconds: DAY }, 'everyone');
  if (!isAllowed) logger.warn('text not sent: SMS_PER_DAY is used up');
  return isAllowed;
}

const takeText = (services) => takeOne(services, 'texts', services.settings.smsPerDay);

/** Whether a notice may be texted to this number today. If so, it is counted. */
export const takeTextForNotice = async (services, phone) =>
  mayText(services.settings, phone) &&
  (await services.rateLimits.allows(NOTICES_PER_NUMBER, phone)) &&
  takeText(services);

export function requireTextable(settings, phone) {
  if (mayText(settings, phone)) return;
  const prefixes = settings.smsPrefixes.join(', ');
  throw invalidField('phone', 'no_texts_there', `must begin with ${prefixes}`, { prefixes });
}

/** Counts a text that carries a code, or throws. */
export async function takeTextForCode(services) {
  const forCodes = Math.ceil(services.settings.smsPerDay * SHARE_FOR_CODES);
  if ((await takeOne(services, 'texts-codes', forCodes)) && (await takeText(services))) return;
  throw new Problem(503, 'no_texts_left', 'No more text messages can be sent today.');
}
