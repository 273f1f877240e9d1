import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../../components/kit';
import { PickSheet } from './PickSheet';

/** Leads through the items that a shop may have under another name or size. Nobody has to. */
export function UnsureItems({ list, plans, onChange }) {
  const { t } = useTranslation('lists');
  // Fixed when the round starts, so that an answer takes nothing from under the finger.
  const [toCheck, setToCheck] = useState([]);
  const unsure = list.items
    .map((item, at) => ({
      at,
      shopIds: plans.filter(({ lines }) => lines[at].isUnsure).map(({ shop }) => shop.id),
    }))
    .filter(({ shopIds }) => shopIds.length > 0);
  const [current, ...later] = toCheck;

  return (
    <>
      {unsure.length > 0 && (
        <ListGroup>
          <ListRow
            icon="help"
            title={t('unsure.title', { count: unsure.length })}
            subtitle={t('unsure.hint')}
            onPress={() => setToCheck(unsure)}
          />
        </ListGroup>
      )}
      {current && (
        <PickSheet
          key={current.at}
          item={list.items[current.at]}
          stockists={plans.filter(({ shop }) => current.shopIds.includes(shop.id))}
          doneLabel={later.length > 0 ? t('unsure.next', { count: later.length }) : undefined}
          onChange={onChange}
          onDone={() => setToCheck(later)}
          onClose={() => setToCheck([])}
        />
      )}
    </>
  );
}
