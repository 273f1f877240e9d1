import { childrenOf } from '@lukluk/domain/catalog/categoryTree';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import { IconButton } from '../../../components/kit';
import { movedTo } from '../../../utils/lists';

const MOVES = [
  { name: 'moveUp', icon: 'arrow-up', step: -1 },
  { name: 'moveDown', icon: 'arrow-down', step: 1 },
];

/** Moves a category among its siblings. `onOrder` gets their ids in the new order. */
export function MoveButtons({ category, categories, disabled, onOrder }) {
  const { t } = useTranslation('inventory');
  const nameOf = useNameOf();
  const ids = childrenOf(categories, category.parentId).map(({ id }) => id);
  const place = ids.indexOf(category.id);
  return MOVES.map(({ name, icon, step }) => (
    <IconButton
      key={name}
      icon={icon}
      label={t(`categories.${name}`, { name: nameOf(category) })}
      disabled={disabled || !ids[place + step]}
      onPress={() => onOrder(movedTo(ids, category.id, place + step))}
    />
  ));
}
