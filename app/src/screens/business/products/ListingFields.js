import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField, SwitchField, useFormField } from '../../../components/form';
import { NewCategorySheet } from '../../../components/inventory/CategorySheet';
import { useCategoryOptions, useOwnTree } from '../../../components/inventory/hooks';
import { IconButton, Notice, Row } from '../../../components/kit';

/** Where shoppers find the product, and whether they do. */
export function ListingFields({ businessId }) {
  const { t } = useTranslation('inventory');
  const [isAddingCategory, setAddingCategory] = useState(false);
  const category = useFormField('categoryId');
  const tree = useOwnTree(businessId);
  const options = useCategoryOptions(tree, t('editor.noCategory'));
  const isInHiddenCategory = tree.some(({ id, listed }) => id === category.value && !listed);
  return (
    <>
      <Row align="flex-end">
        <SelectField grow name="categoryId" label={t('fields.category')} options={options} />
        <IconButton
          variant="secondary"
          icon="add"
          label={t('categories.add')}
          onPress={() => setAddingCategory(true)}
        />
      </Row>
      {isInHiddenCategory && <Notice tone="warning" message={t('editor.categoryHidden')} />}
      <SwitchField name="visible" label={t('fields.visible')} hint={t('editor.visibleHint')} />
      <SwitchField name="featured" label={t('fields.featured')} hint={t('editor.featuredHint')} />
      {isAddingCategory && (
        <NewCategorySheet
          businessId={businessId}
          onSaved={({ id }) => category.onChange(id)}
          onClose={() => setAddingCategory(false)}
        />
      )}
    </>
  );
}
