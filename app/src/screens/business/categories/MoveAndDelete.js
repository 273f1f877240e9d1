import { inTreeOrder } from '@lukluk/domain/catalog/categoryTree';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import { useCategoryOptions, useOwnTree } from '../../../components/inventory/hooks';
import { Button, OfflineReason, Select, Sheet, Text, toast } from '../../../components/kit';
import { useErrorText } from '../../../i18n/errorText';

function DestinationSheet({ category, removal, onDeleted, onClose }) {
  const { t } = useTranslation('inventory');
  const errorText = useErrorText('inventory');
  const name = useNameOf()(category);
  const tree = useOwnTree(category.businessId);
  const leaving = new Set([category, ...inTreeOrder(tree, category.id)].map(({ id }) => id));
  const others = tree.filter(({ id }) => !leaving.has(id));
  const options = useCategoryOptions(others, t('editor.noCategory'));
  const [moveTo, setMoveTo] = useState(category.parentId);
  const willBeListed = others.find(({ id }) => id === moveTo)?.listed ?? true;
  const { error } = removal;

  function choose(id) {
    removal.reset();
    setMoveTo(id);
  }

  function finish() {
    toast(t('deletion.done', { name }));
    onDeleted();
  }

  const footer = (
    <>
      <OfflineReason />
      <Button
        needsNetwork
        variant="danger"
        label={t('categories.moving.confirm')}
        busy={removal.isPending}
        onPress={() => removal.mutate({ moveTo: moveTo ?? 'none' }, { onSuccess: finish })}
      />
    </>
  );
  return (
    <Sheet title={t('deletion.question', { name })} footer={footer} onClose={onClose}>
      <Text color="muted">
        {t(`categories.moving.${category.hasChildren ? 'branches' : 'products'}`)}
      </Text>
      <Select
        label={t('productList:moveTo')}
        options={options}
        value={moveTo}
        hint={
          willBeListed !== category.listed &&
          t(`categories.moving.${willBeListed ? 'stayHidden' : 'hidden'}`)
        }
        error={
          error &&
          (error.code === 'category_name_taken' ? t('categories.moving.twin') : errorText(error))
        }
        onChange={choose}
      />
    </Sheet>
  );
}

/** Deletes a category that is not empty, once the user has said where its contents go. */
export function MoveAndDelete(props) {
  const { t } = useTranslation('inventory');
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        small
        needsNetwork
        variant="danger"
        icon="trash-outline"
        label={t('categories.delete')}
        onPress={() => setAsking(true)}
      />
      {isAsking && <DestinationSheet {...props} onClose={() => setAsking(false)} />}
    </>
  );
}
