import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NewCategorySheet } from '../../../../components/inventory/CategorySheet';
import { useCategoryOptions, useOwnTree } from '../../../../components/inventory/hooks';
import { Button, Row, Select } from '../../../../components/kit';
import { EditSheet } from './EditSheet';

export function MoveSheet(props) {
  const businessId = props.business.id;
  const { t } = useTranslation('inventory');
  const options = useCategoryOptions(useOwnTree(businessId), t('editor.noCategory'));
  // Null is a choice: no category.
  const [categoryId, setCategoryId] = useState(undefined);
  const [isAdding, setAdding] = useState(false);
  return (
    <EditSheet edit={categoryId !== undefined && { kind: 'move', categoryId }} {...props}>
      <Select
        label={t('productList:moveTo')}
        options={options}
        value={categoryId}
        onChange={setCategoryId}
      />
      <Row>
        <Button
          small
          variant="soft"
          icon="add"
          label={t('categories.add')}
          onPress={() => setAdding(true)}
        />
      </Row>
      {isAdding && (
        <NewCategorySheet
          businessId={businessId}
          onSaved={({ id }) => setCategoryId(id)}
          onClose={() => setAdding(false)}
        />
      )}
    </EditSheet>
  );
}
