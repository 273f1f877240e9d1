import { useFormikContext } from 'formik';
import intersection from 'lodash/intersection';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ErrorNotice,
  Footnote,
  IconButton,
  Notice,
  QueryState,
  Row,
  SearchBar,
  SkeletonList,
  Stack,
  Text,
  toast,
} from '../../../components/kit';
import { plainColumn } from '../../../platform/longRows';
import { useFoundAmong } from '../../../services/planner';
import { DealWarnings } from '../planner/DealWarnings';
import { entryFor, PAGE_LENGTH, usePageOf } from './offeredProducts';
import { ColumnHeadings, SpecialRow } from './SpecialRow';
import { useTypedDeal } from './TypedDeal';
import { useChosenProducts } from './useChosenProducts';

const LEAST_WIDTH_FOR_COLUMNS = 720;
const FEWEST_WORTH_NARROWING = 9;

function Pages({ page, pageCount, onTurn }) {
  const { t } = useTranslation('planner');
  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-back"
        label={t('products.previous')}
        variant="secondary"
        disabled={page === 0}
        onPress={() => onTurn(page - 1)}
      />
      <Footnote>{t('products.page', { page: page + 1, pageCount })}</Footnote>
      <IconButton
        icon="chevron-forward"
        label={t('products.next')}
        variant="secondary"
        disabled={page === pageCount - 1}
        onPress={() => onTurn(page + 1)}
      />
    </Row>
  );
}

/** What needs a look, each with a button that narrows the table to those products. */
function Flags({ shownIds, onShow }) {
  const { t } = useTranslation('planner');
  const { values, errors } = useFormikContext();
  const { check } = useTypedDeal();
  const faulty = new Set(Object.keys(errors).map((path) => path.split('.')[1]));
  const faultyIds = values.productIds.filter((id) => faulty.has(id));
  const show = (ids, look) => (
    <Button
      small
      label={t('products.show', { count: ids.length })}
      onPress={() => onShow(ids)}
      {...look}
    />
  );
  return (
    <>
      {check && (
        <DealWarnings warnings={check}>
          {check.flaggedIds.length > 0 &&
            values.productIds.length >= FEWEST_WORTH_NARROWING &&
            show(check.flaggedIds, { variant: 'secondary' })}
        </DealWarnings>
      )}
      {faultyIds.length > 0 && !shownIds.some((id) => faulty.has(id)) && (
        <Notice tone="danger" message={t('products.faultElsewhere')}>
          {show(faultyIds)}
        </Notice>
      )}
    </>
  );
}

/** The `ids` that are left by the words `q`, or of `only` these, and the `page` of them on show. */
function useNarrowing(chosenIds) {
  const [{ q = '', only, page = 0 }, setView] = useState({});
  const search = useFoundAmong(useTypedDeal().business.id, chosenIds, q);
  const kept = q ? search.data?.productIds : only;
  const ids = kept ? intersection(chosenIds, kept) : chosenIds;
  const pageCount = Math.max(1, Math.ceil(ids.length / PAGE_LENGTH));
  return {
    q,
    ids,
    search,
    isNarrowed: Boolean(kept),
    page: Math.min(page, pageCount - 1),
    pageCount,
    narrow: setView,
    turnTo: (turned) => setView({ q, only, page: turned }),
  };
}

export function ChosenProducts({ width }) {
  const { t } = useTranslation('planner');
  const inColumns = width >= LEAST_WIDTH_FOR_COLUMNS;
  const { values, setValues } = useFormikContext();
  const { ids: chosenIds, add, remove } = useChosenProducts();
  const { q, ids, search, isNarrowed, page, pageCount, narrow, turnTo } = useNarrowing(chosenIds);
  const { query, pageIds, products } = usePageOf(ids, page);
  const count = chosenIds.length;

  function removeAll() {
    remove(chosenIds);
    const action = { label: t('actions.undo'), onPress: () => add(chosenIds) };
    toast(t('products.removed', { count }), { action });
  }

  const renderProduct = (product) => (
    <SpecialRow
      key={product.id}
      {...{ product, inColumns, setValues }}
      {...entryFor(product, values)}
    />
  );

  return (
    <Stack gap="sm">
      <Flags shownIds={pageIds} onShow={(only) => narrow({ only })} />
      {(count >= FEWEST_WORTH_NARROWING || q !== '') && (
        <SearchBar
          value={q}
          placeholder={t('deals:search')}
          onSearch={(typed) => narrow({ q: typed })}
        />
      )}
      <ErrorNotice error={search.error} onRetry={search.refetch} />
      <Row>
        <Text variant="strong" aria-live="polite" grow>
          {t(isNarrowed ? 'products.someOf' : 'products.chosen', { shown: ids.length, count })}
        </Text>
        {isNarrowed ? (
          <Button small variant="ghost" label={t('products.showAll')} onPress={() => narrow({})} />
        ) : (
          <Button small variant="ghost" label={t('products.removeAll')} onPress={removeAll} />
        )}
      </Row>
      {ids.length > 0 && (
        <>
          {inColumns && <ColumnHeadings />}
          <QueryState query={query} skeleton={<SkeletonList count={1} />}>
            {() => <View style={plainColumn}>{products.map(renderProduct)}</View>}
          </QueryState>
        </>
      )}
      {pageCount > 1 && <Pages page={page} pageCount={pageCount} onTurn={turnTo} />}
    </Stack>
  );
}
