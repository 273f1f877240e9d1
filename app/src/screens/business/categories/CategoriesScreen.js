import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NewCategorySheet } from '../../../components/inventory/CategorySheet';
import { VisibilityCaption } from '../../../components/inventory/visibility';
import { Button, EmptyState, PagedList, Screen, useErrorToast } from '../../../components/kit';
import { useOnline } from '../../../services/connection';
import { useOrderCategories, useOwnCategories } from '../../../services/inventory';
import { CategoryRow } from './CategoryRow';
import { EditCategorySheet } from './EditCategorySheet';
import { MoveButtons } from './MoveButtons';
import { useOutline } from './useOutline';

const NONE = [];

export function CategoriesScreen({ route }) {
  const { businessId } = route.params;
  const { t } = useTranslation('inventory');
  const showError = useErrorToast();
  const isOnline = useOnline();
  const query = useOwnCategories(businessId);
  const order = useOrderCategories(businessId);
  const categories = query.data ?? NONE;
  const outline = useOutline(categories);
  const [isReordering, setReordering] = useState(false);
  const [editedId, setEditedId] = useState(null);

  const edited = outline.rows.find(({ id }) => id === editedId);
  const sheet = { onSaved: outline.reveal, onClose: () => setEditedId(null) };
  const saveOrder = (ids) => order.mutateAsync({ ids }).catch(showError);

  const renderCategory = ({ item }) => (
    <CategoryRow
      category={item}
      controls={
        isReordering ? (
          <MoveButtons
            category={item}
            categories={categories}
            disabled={!isOnline}
            onOrder={saveOrder}
          />
        ) : null
      }
      onToggle={() => outline.toggle(item)}
      onEdit={() => setEditedId(item.id)}
    />
  );

  return (
    <Screen
      scroll={false}
      title={t('categories.title')}
      actions={
        categories.length > 1 && (
          <Button
            small
            variant={isReordering ? 'primary' : 'secondary'}
            label={t(isReordering ? 'actions.done' : 'categories.reorder')}
            onPress={() => setReordering(!isReordering)}
          />
        )
      }
      footer={<Button icon="add" label={t('categories.add')} onPress={() => setEditedId('new')} />}
    >
      <PagedList
        query={query}
        items={outline.rows}
        renderItem={renderCategory}
        header={categories.length > 0 && !isReordering && <VisibilityCaption />}
        empty={
          <EmptyState
            icon="folder-open-outline"
            title={t('categories.emptyTitle')}
            message={t('categories.emptyMessage')}
          />
        }
      />
      {editedId === 'new' && <NewCategorySheet businessId={businessId} {...sheet} />}
      {edited && <EditCategorySheet category={edited} {...sheet} />}
    </Screen>
  );
}
