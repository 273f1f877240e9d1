import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Divider,
  IconButton,
  Notice,
  QueryState,
  Row,
  SkeletonList,
  Stack,
  Text,
} from '../../../components/kit';
import { PAGE_LENGTH, useChosenPage } from './offeredProducts';
import { ColumnHeadings, SpecialRow } from './SpecialRow';
import { useChosenProducts } from './useChosenProducts';

const LEAST_WIDTH_FOR_COLUMNS = 720;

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
      <Text variant="small" color="muted">
        {t('products.page', { page: page + 1, pageCount })}
      </Text>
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

function FaultOnAnotherPage({ page, onTurn }) {
  const { t } = useTranslation('planner');
  const { values, errors } = useFormikContext();
  const faultyIds = new Set(Object.keys(errors).map((path) => path.split('.')[1]));
  const index = values.productIds.findIndex((id) => faultyIds.has(id));
  const faultyPage = Math.floor(index / PAGE_LENGTH);
  if (index < 0 || faultyPage === page) return null;
  return (
    <Notice tone="danger" message={t('products.faultElsewhere')}>
      <Button small label={t('products.showFault')} onPress={() => onTurn(faultyPage)} />
    </Notice>
  );
}

export function ChosenProducts({ width }) {
  const { t } = useTranslation('planner');
  const inColumns = width >= LEAST_WIDTH_FOR_COLUMNS;
  const { ids, remove } = useChosenProducts();
  const [turnedTo, turnTo] = useState(0);
  const pageCount = Math.ceil(ids.length / PAGE_LENGTH);
  const page = Math.min(turnedTo, pageCount - 1);
  const { query, products } = useChosenPage(page);

  const renderProduct = (product) => (
    <Stack key={product.id} gap="sm">
      <Divider />
      <SpecialRow product={product} inColumns={inColumns} />
    </Stack>
  );

  return (
    <Stack gap="sm">
      <Row>
        <Text variant="strong" grow>
          {t('products.chosen', { count: ids.length })}
        </Text>
        <Button small variant="ghost" label={t('products.removeAll')} onPress={() => remove(ids)} />
      </Row>
      <FaultOnAnotherPage page={page} onTurn={turnTo} />
      {inColumns && <ColumnHeadings />}
      <QueryState query={query} skeleton={<SkeletonList count={1} />}>
        {() => products.map(renderProduct)}
      </QueryState>
      {pageCount > 1 && <Pages page={page} pageCount={pageCount} onTurn={turnTo} />}
    </Stack>
  );
}
