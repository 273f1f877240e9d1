import { dotted } from '@lukluk/domain/catalog/wording';
import { MAX_EXTRAS } from '@lukluk/domain/quotes/limits';
import { daysToSpareFor } from '@lukluk/domain/quotes/waiting';
import { detailRemarks } from '@lukluk/domain/quotes/wording';
import keyBy from 'lodash/keyBy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../../components/catalog/hooks';
import { useFieldTraits } from '../../../../components/form';
import { useGradually } from '../../../../components/kit';
import { sumText } from '../../../../components/quotes/RequestLine';
import { useOwnMatches, useReplyFacts } from '../../../../services/inbox';
import { serverNow } from '../../../../stores/serverClock';
import { editLine, extraLine, offerOnLine, readDetails, readLine } from './lineValues';
import { allLines } from './replyValues';
import { useLineFaults, useLineInputs } from './useLineInputs';

/**
 * @typedef {object} ReplyRow The props of one line. They stay the same while another is typed in.
 * @property {number} index
 * @property {import('./lineValues').LineValues} values
 * @property {object} [requested] an extra has none
 * @property {object} [product] today's stock and price of what is offered
 * @property {object[]} [matches] for a line asked for by name
 * @property {number} daysToSpare before the shopper needs it
 * @property {object} [faults] by field
 * @property {object} actions
 * @property {object} inputs
 */

/** Puts a line into words, for when a colleague has changed it too. */
function useLineTraits(request, form) {
  const { t, i18n } = useTranslation('desk');
  const nameOf = useNameOf();
  const show = (line) =>
    line.available
      ? dotted(
          line.item && nameOf(line.item),
          readLine(line) && sumText(readLine(line)),
          ...detailRemarks(i18n.language, readDetails(line)).map(({ text }) => text),
        )
      : t('line.unavailable');
  useFieldTraits(form, 'lines.*', { label: (index) => nameOf(request.lines[index]), show });
  useFieldTraits(form, 'extras', {
    label: t('line.extras'),
    show: (extras) => extras.map(show).join('\n'),
  });
}

/** Each starts from the values last drawn, so one press must call only one of them. */
function useLineActions({ lines: requested }, { setValues }) {
  return useMemo(() => {
    function changeLines(change) {
      setValues((values) => {
        const lines = change(allLines(values));
        const count = requested.length;
        return { ...values, lines: lines.slice(0, count), extras: lines.slice(count) };
      });
    }

    const changeLine = (index, change) =>
      changeLines((lines) => lines.map((line, at) => (at === index ? change(line) : line)));

    return {
      edit: (index, changes, product) =>
        changeLine(index, (line) => editLine(line, requested[index], changes, product)),
      offer: (index, offer) =>
        changeLine(index, (line) => offerOnLine(line, requested[index], offer)),
      add: (offer) => changeLines((lines) => [...lines, extraLine(offer)]),
      remove: (index) => changeLines((lines) => lines.filter((line, at) => at !== index)),
    };
  }, [requested, setValues]);
}

/** The lines of a reply, as `rows` for a table or for cards, and those of them to be `drawn` so far. */
export function useReplyLines(request, form) {
  const facts = useReplyFacts(request).data;
  const matched = useOwnMatches(request).data;
  const actions = useLineActions(request, form);
  const inputs = useLineInputs(form);
  useLineTraits(request, form);

  const products = useMemo(() => {
    const proposed = matched?.flatMap(({ matches }) => matches) ?? [];
    return keyBy([...proposed, ...(facts?.products ?? [])], 'id');
  }, [matched, facts]);
  const matchedLines = useMemo(() => keyBy(matched, 'lineId'), [matched]);
  const faults = useLineFaults(form);
  const daysToSpare = daysToSpareFor(request, serverNow());
  const rows = allLines(form.values).map((values, index) => {
    const requested = request.lines[index];
    return {
      index,
      values,
      requested,
      product: products[(values.item ?? requested).productId] ?? values.product,
      matches: matchedLines[values.id]?.matches,
      daysToSpare,
      faults: faults[index],
      actions,
      inputs,
    };
  });

  // The focus goes to the first fault, which may be on any line.
  const drawn = useGradually(rows, { needsAll: Object.keys(faults).length > 0 });

  return { rows, drawn, actions, inputs, canAdd: form.values.extras.length < MAX_EXTRAS };
}
