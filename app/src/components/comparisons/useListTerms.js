import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../catalog/hooks';
import { Checkbox, Notice, Stack } from '../kit';

const MOST_BOUGHT_NAMED = 5;

function BuyTwice({ bought, ...checkbox }) {
  const { t } = useTranslation('comparisons');
  const nameOf = useNameOf();
  const count = bought.length;
  const lines = bought
    .slice(0, MOST_BOUGHT_NAMED)
    .map((line) => t('twice.from', { qty: line.qty, item: nameOf(line), shop: line.shopName }));
  if (count > lines.length) lines.push(t('twice.more', { others: count - lines.length }));
  return (
    <Stack gap="xs">
      <Notice tone="warning" title={t('twice.title', { count })} message={lines.join('\n')} />
      <Checkbox label={t('twice.confirm', { count })} {...checkbox} />
    </Stack>
  );
}

function CloseOthers({ open, ...checkbox }) {
  const { t } = useTranslation('comparisons');
  const effects = Object.entries(open).flatMap(([state, count]) =>
    count > 0 ? t(`accept.closes.${state}`, { count }) : [],
  );
  const hint = [...effects, t('accept.private')].join(' ');
  return <Checkbox label={t('accept.closeOthers')} hint={hint} {...checkbox} />;
}

/**
 * What any way of accepting asks about the rest of a list: its `fields`, the `body` that they give,
 * and whether it `isBlocked` until buying twice is confirmed. `open` and `bought` are as in
 * `rivalsShape`. The last `error` may know of an order that this screen does not.
 */
export function useListTerms({ open, bought: known, error, closesAtFirst }) {
  const [closeOthers, setCloseOthers] = useState(closesAtFirst);
  const [confirmedIds, setConfirmedIds] = useState([]);
  const bought = error?.code === 'already_bought' ? error.details.bought : known;
  const boughtIds = bought.map(({ lineId }) => lineId);
  const isBlocked = boughtIds.some((lineId) => !confirmedIds.includes(lineId));
  const hasOpen = open.quoted + open.submitted > 0;

  return {
    isBlocked,
    body: { closeOthers: hasOpen && closeOthers, buyTwice: bought.length > 0 && !isBlocked },
    fields: (
      <>
        {bought.length > 0 && (
          <BuyTwice
            bought={bought}
            value={!isBlocked}
            onChange={(isTicked) => setConfirmedIds(isTicked ? boughtIds : [])}
          />
        )}
        {hasOpen && <CloseOthers open={open} value={closeOthers} onChange={setCloseOthers} />}
      </>
    ),
  };
}
