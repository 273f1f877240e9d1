import { productFields } from '@lukluk/domain/catalog/inventory/inputs';
import { formatNumber } from '@lukluk/domain/money/format';
import { fieldFaults } from '@lukluk/domain/validation/fieldFaults';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../../components/kit';
import { useErrorText } from '../../../../i18n/errorText';
import { useSaveProductField } from '../../../../services/inventory';

/** What is typed into a price or a stock. It stays until it is saved or dropped. A blank is null. */
export function useCellEdit({ product, name, field }) {
  const { t } = useTranslation('productList');
  const errorText = useErrorText('inventory');
  const saveField = useSaveProductField();
  const [typed, setTyped] = useState(null);
  const [fault, setFault] = useState(null);
  // A key that settles the edit also moves the focus, before the cell is drawn again.
  const isUnsettled = useRef(false);
  const textOf = (value) => (value === null ? '' : formatNumber(value));
  const inWords = (value) => textOf(value) || t(`blank.${field}`);

  function explain(error) {
    const theirs = error.details?.current;
    const reason = theirs
      ? t('cell.changedMeanwhile', { value: inWords(theirs[field]) })
      : errorText(error);
    toast(t('cell.notSaved', { name, reason }), { failed: true });
    return reason;
  }

  async function save(value) {
    try {
      const saved = await saveField(product, field, value);
      setTyped((latest) => (latest === typed ? null : latest));
      const undo = () => saveField(saved, field, product[field]).catch(explain);
      toast(t(`cell.saved.${field}`, { name, value: inWords(value) }), {
        action: { label: t('actions.undo'), onPress: undo },
      });
    } catch (error) {
      setFault(explain(error));
    }
  }

  function type(text) {
    isUnsettled.current = text !== null;
    setTyped(text);
    setFault(null);
  }

  /** False if what was typed cannot be saved. */
  function commit() {
    if (typed === null) return true;
    isUnsettled.current = false;
    const { data: value, error } = productFields[field].safeParse(typed.trim() || null);
    setFault(error && errorText(fieldFaults(error).input));
    if (error) return false;
    if (value === product[field]) setTyped(null);
    else save(value);
    return true;
  }

  const leave = () => isUnsettled.current && commit();
  // A row that is scrolled far away is removed without losing the focus first.
  const onRemoved = useEffectEvent(leave);
  useEffect(() => () => onRemoved(), []);

  return {
    text: typed ?? textOf(product[field]),
    fault,
    type,
    commit,
    drop: () => type(null),
    leave,
  };
}
