import { withItemBack, withName, withoutItem } from '@lukluk/domain/lists/listEdits';
import { MAX_ITEM_NAME_LENGTH } from '@lukluk/domain/quotes/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../../components/catalog/hooks';
import { Button, Input, Row, Sheet, toast } from '../../../../components/kit';
import { awaitsQuantity, lineFor, ShopChoices } from './ShopChoices';

/** Renames or removes an item, and chooses among what the shops have of it. */
export function ItemSheet({ item, shops: { stockists, ticked }, onChange, onClose }) {
  const { t } = useTranslation('lists');
  const name = useNameOf()(item);
  const [typed, setTyped] = useState(name);
  const isRenamed = typed.trim() !== '' && typed.trim() !== name;
  const having = [...new Set([...ticked, ...stockists])].filter(
    (stockist) => !isRenamed && lineFor(stockist, item).matches.length > 0,
  );

  function rename() {
    if (isRenamed) onChange((list) => withName(list, item.id, typed.trim()));
  }

  function finish() {
    rename();
    onClose();
  }

  function remove() {
    onClose();
    onChange((list) => withoutItem(list, item.id));
    const undo = {
      label: t('actions.undo'),
      onPress: () => onChange((list) => withItemBack(list, item)),
    };
    toast(t('quotes:cart.removed', { item: name }), { action: undo });
  }

  const footer = (
    <Row>
      <Button variant="danger" icon="trash-outline" label={t('actions.remove')} onPress={remove} />
      <Button
        grow
        label={t('actions.done')}
        disabled={awaitsQuantity(having, item)}
        onPress={finish}
      />
    </Row>
  );
  return (
    <Sheet title={t('counted', { qty: item.qty, name })} footer={footer} onClose={finish}>
      <Input
        label={t('pick.name')}
        maxLength={MAX_ITEM_NAME_LENGTH}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={rename}
      />
      <ShopChoices item={item} stockists={having} onChange={onChange} />
    </Sheet>
  );
}
