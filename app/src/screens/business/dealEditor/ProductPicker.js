import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useNameOf } from '../../../components/catalog/hooks';
import { CategoryPicker } from '../../../components/inventory/CategoryPicker';
import {
  Button,
  EmptyState,
  ErrorNotice,
  hasContent,
  makeStyles,
  NextPageState,
  QueryPlaceholder,
  Row,
  SearchBar,
  Sheet,
  Stack,
  TickBox,
  Touchable,
  useLayout,
  usePaging,
} from '../../../components/kit';
import { useOwnProducts } from '../../../services/inventory';
import { usePickableIds } from '../../../services/planner';
import { useLanguage } from '../../../stores/preferences';
import { DealProduct } from './DealProduct';
import { entryFor } from './offeredProducts';
import { OfferFields } from './OfferFields';
import { useTypedDeal } from './TypedDeal';
import { useChosenProducts } from './useChosenProducts';

function Choice({ product, shop }) {
  const nameOf = useNameOf();
  const { ids, add, remove } = useChosenProducts();
  const { values } = useFormikContext();
  const isChosen = ids.includes(product.id);
  const shown = { product, shop, entry: isChosen && entryFor(product, values) };
  return (
    <Stack gap="sm">
      <Touchable
        role="checkbox"
        label={nameOf(product)}
        aria-checked={isChosen}
        onPress={() => (isChosen ? remove : add)([product.id])}
      >
        <Row>
          <DealProduct {...shown} />
          <TickBox isTicked={isChosen} />
        </Row>
      </Touchable>
      {isChosen && <OfferFields {...shown} />}
    </Stack>
  );
}

function AddAll({ businessId, category }) {
  const { t } = useTranslation('planner');
  const pickable = usePickableIds(businessId);
  const { add } = useChosenProducts();
  const onSuccess = ({ productIds }) => add(productIds);
  return (
    <>
      <Button
        small
        needsNetwork
        variant="soft"
        icon="checkmark-done"
        label={t(category ? 'products.addCategory' : 'products.addAll')}
        busy={pickable.isPending}
        onPress={() => pickable.mutate(category, { onSuccess })}
      />
      <ErrorNotice error={pickable.error} />
    </>
  );
}

export function ProductPicker({ onClose }) {
  const { business, input } = useTypedDeal();
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const { height } = useLayout();
  const [q, setQ] = useState('');
  const [category, setCategory] = useState(undefined);
  const query = useOwnProducts(business.id, { q, category, language: useLanguage() });
  const noMatch = <EmptyState icon="search" title={t('products.noMatch')} />;

  return (
    <Sheet
      title={t('products.choose')}
      scroll={false}
      onClose={onClose}
      footer={
        <Button label={t('products.done', { count: input.productIds.length })} onPress={onClose} />
      }
    >
      <SearchBar value={q} onSearch={setQ} placeholder={t('products.search')} />
      <Row wrap justify="space-between">
        <CategoryPicker
          businessId={business.id}
          value={category}
          onChange={(id) => setCategory(id ?? undefined)}
        />
        {!q && <AddAll businessId={business.id} category={category} />}
      </Row>
      <FlatList
        data={query.data ?? []}
        renderItem={({ item }) => <Choice product={item} shop={business} />}
        ListEmptyComponent={hasContent(query) ? noMatch : <QueryPlaceholder query={query} />}
        ListFooterComponent={<NextPageState query={query} />}
        {...usePaging(query)}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        // As tall as the sheet allows, so that it does not jump about as the results change.
        style={{ height }}
        contentContainerStyle={styles.choices}
      />
    </Sheet>
  );
}

const useStyles = makeStyles(({ space }) => ({
  choices: { gap: space.md },
}));
