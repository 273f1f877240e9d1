// What fills the notices under `quotes` in the `messages` strings.
import { formatPhone } from '@lukluk/domain/accounts/contact';
import { dotted } from '@lukluk/domain/catalog/wording';
import { formatNumber, formatVatu } from '@lukluk/domain/money/format';
import { lineAmount } from '@lukluk/domain/money/pricing';
import { headlineTotal } from '@lukluk/domain/quotes/lines';
import { currentDocument } from '@lukluk/domain/quotes/orders';
import { latestContacts } from '@lukluk/domain/quotes/requests';
import {
  lineRemarks,
  nameWithUnit,
  neededByText,
  priceBreakdown,
} from '@lukluk/domain/quotes/wording';
import { visibleLine } from '@lukluk/domain/text/visibleLine';
import { dateText } from '@lukluk/domain/time/shopTime';
import compact from 'lodash/compact.js';
import truncate from 'lodash/truncate.js';
import { stringsIn } from '../../plumbing/strings.js';

const MOST_ITEMS_LISTED = 20;
// With the link, a text must fit in 160 characters.
const SHOP_NAME_IN_TEXT = 40;

// Users' text with line breaks could pass for a header, or for a paragraph of ours.
const setOffBy = (margin) => (lines) =>
  compact(lines.map(visibleLine))
    .map((line) => margin + line)
    .join('\n');
const indented = setOffBy('  ');
const cited = (text) => setOffBy('> ')(text.split('\n'));

function listItems(request, language) {
  const t = stringsIn(language, 'quotes');
  const counted = (line) => `${formatNumber(line.qty)} × ${nameWithUnit(language, line)}`;
  function priced(line) {
    const requested = request.lines.find(({ id }) => id === line.id);
    const offer = line.available
      ? [counted(line), formatVatu(lineAmount(line))]
      : [counted(requested), t('items.marks.unavailable')];
    return dotted(...offer, ...lineRemarks(language, line, requested));
  }
  const lines = currentDocument(request).lines.filter((line) => line.available || !line.extra);
  const listed = lines.slice(0, MOST_ITEMS_LISTED).map(request.quotation ? priced : counted);
  return indented([...listed, lines.length > listed.length ? '…' : '']);
}

function quotationFacts(request, language) {
  const { quotation, shop } = request;
  const t = stringsIn(language, 'quotes');
  const rows = priceBreakdown(language, currentDocument(request), shop);
  return {
    total: headlineTotal(request),
    breakdown: indented(rows.map((row) => t('messages:quotes.figure', row))),
    lastDay: dateText(language, quotation.validUntil),
    reason: quotation.refusalReason ? t(`refusalReasons.${quotation.refusalReason}`) : '',
  };
}

/** `text` is what the other side wrote with the act, if anything. */
export function noticeFacts(request, language, text = '') {
  const t = stringsIn(language, 'messages');
  const { reference, organisation, orderNumber, quotation } = request;
  const { shop, shopper } = latestContacts(request);
  return {
    reference,
    shop: visibleLine(shop.name),
    shortShop: truncate(visibleLine(shop.name), { length: SHOP_NAME_IN_TEXT }),
    shopContact: indented([shop.name, shop.address, shop.town, formatPhone(shop.phone)]),
    shopper: visibleLine(organisation ? `${shopper.name}, ${organisation}` : shopper.name),
    phone: formatPhone(shopper.phone),
    orderNumber: orderNumber && t('quotes.orderNumber', { number: visibleLine(orderNumber) }),
    items: listItems(request, language),
    neededBy: neededByText(language, request),
    text: cited(text),
    ...(quotation && quotationFacts(request, language)),
  };
}
