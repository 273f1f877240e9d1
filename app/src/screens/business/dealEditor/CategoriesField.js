import { pathTo } from '@lukluk/domain/catalog/categoryTree';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useNameOf } from '../../../components/catalog/hooks';
import { useFormField } from '../../../components/form';
import { useOwnTree } from '../../../components/inventory/hooks';
import { Button, Checkbox, Sheet, Text, useTheme } from '../../../components/kit';
import { PickerButton } from '../../../components/kit/PickerButton';
import { useTypedDeal } from './TypedDeal';

function CategoriesSheet({ tree, ids, onChange, onClose }) {
  const { t } = useTranslation('planner');
  const { space } = useTheme();
  const nameOf = useNameOf();

  function renderCategory({ item: category }) {
    const isCovered = pathTo(tree, category.parentId).some(({ id }) => ids.includes(id));
    const others = ids.filter((id) => !pathTo(tree, id).includes(category));
    return (
      <Checkbox
        label={nameOf(category)}
        hint={t('products.chosen', { count: category.productCount })}
        value={isCovered || ids.includes(category.id)}
        disabled={isCovered}
        onChange={(isOn) => onChange(isOn ? [...others, category.id] : others)}
        style={{ marginLeft: category.depth * space.xl, marginBottom: space.xs }}
      />
    );
  }

  return (
    <Sheet
      title={t('covers.kinds.categories')}
      scroll={false}
      onClose={onClose}
      footer={<Button label={t('actions.done')} onPress={onClose} />}
    >
      <FlatList
        data={tree}
        renderItem={renderCategory}
        ListEmptyComponent={<Text color="muted">{t('covers.noCategories')}</Text>}
      />
    </Sheet>
  );
}

/** The categories that a percentage covers. */
export function CategoriesField() {
  const { t } = useTranslation('planner');
  const nameOf = useNameOf();
  const tree = useOwnTree(useTypedDeal().business.id);
  const [isChoosing, setChoosing] = useState(false);
  const label = t('covers.kinds.categories');
  const show = (some) =>
    tree
      .filter(({ id }) => some.includes(id))
      .map(nameOf)
      .join(', ');
  const { value: ids, error, onChange } = useFormField('categoryIds', { label, show, isSet: true });
  return (
    <>
      <PickerButton
        label={label}
        text={show(ids) || null}
        placeholder={t('actions.choose')}
        icon="chevron-down"
        error={error}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <CategoriesSheet {...{ tree, ids, onChange }} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
