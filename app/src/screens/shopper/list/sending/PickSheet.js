import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../../components/catalog/hooks';
import { Button, Sheet } from '../../../../components/kit';
import { awaitsQuantity, ShopChoices } from '../items/ShopChoices';

/** Chooses what some shops are asked for one item. */
export function PickSheet({ item, stockists, doneLabel, onChange, onClose, onDone = onClose }) {
  const { t } = useTranslation('lists');
  const name = useNameOf()(item);
  const done = (
    <Button
      label={doneLabel ?? t('actions.done')}
      disabled={awaitsQuantity(stockists, item)}
      onPress={onDone}
    />
  );
  return (
    <Sheet title={t('counted', { qty: item.qty, name })} footer={done} onClose={onClose}>
      <ShopChoices item={item} stockists={stockists} onChange={onChange} />
    </Sheet>
  );
}
