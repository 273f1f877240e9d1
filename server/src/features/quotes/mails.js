import { formatPhone } from '@lukluk/domain/accounts/contact';
import { formatNumber } from '@lukluk/domain/money/format';
import { cannotSupply } from '@lukluk/domain/quotes/states';
import { nameIn } from '@lukluk/domain/text/languages';
import { formatShopTime, fromShopTime } from '@lukluk/domain/time/shopTime';
import { composeMail } from '../../plumbing/mail/composeMail.js';

const MOST_ITEMS_LISTED = 20;

// A name with line breaks could pass for a header, or for a paragraph of ours.
const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ');

function listItems(lines, language) {
  const listed = lines
    .slice(0, MOST_ITEMS_LISTED)
    .map((line) => `  ${formatNumber(line.qty)} × ${oneLine(nameIn(language, line))}`);
  return [...listed, ...(lines.length > listed.length ? ['  …'] : [])].join('\n');
}

function factsOf({ reference, shop, shopper, lines, quotation }, language) {
  return {
    reference,
    shop: oneLine(shop.name),
    shopper: oneLine(shopper.name),
    phone: formatPhone(shopper.phone),
    items: listItems(lines, language),
    ...(quotation && {
      total: quotation.totalVt,
      lastDay: formatShopTime(fromShopTime(quotation.validUntil, shop.timezone), 'date', language),
    }),
  };
}

function compose({ email, language }, kind, request, link) {
  const facts = { ...factsOf(request, language), link };
  return { to: email, ...composeMail(language, `quotes.${kind}`, facts) };
}

export function mailToShop(reader, request, publicUrl) {
  const link = `${publicUrl}/business/${request.businessId}/quotes/${request.id}`;
  return compose(reader, request.state, request, link);
}

function kindOf(quotation) {
  if (cannotSupply(quotation)) return 'cannotSupply';
  return quotation.revision > 1 ? 'corrected' : 'quoted';
}

export const mailToShopper = (reader, request, publicUrl) =>
  compose(reader, kindOf(request.quotation), request, `${publicUrl}/quotes/${request.id}`);
