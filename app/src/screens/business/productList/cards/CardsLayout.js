import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { VisibilityCaption } from '../../../../components/inventory/visibility';
import { Button, ChipRow, IconButton, PagedList, Row, Screen } from '../../../../components/kit';
import { actionsFor } from '../bulk/actions';
import { CatalogLinks, toProductEditor } from '../CatalogLinks';
import { SelectionSummary } from '../SelectionSummary';
import { ActionsButton } from './ActionsButton';
import { OwnProductCard } from './OwnProductCard';

/** The products on a phone. Selecting is a mode, in which a tap ticks a card. */
export function CardsLayout({
  heading,
  filterBar,
  empty,
  business,
  products,
  rows,
  propsOfRow,
  selection,
  filters,
  onAction,
}) {
  const { t } = useTranslation('productList');
  const [wantsToSelect, setWantsToSelect] = useState(false);
  const isSelecting = wantsToSelect || selection.count > 0;

  function stopSelecting() {
    setWantsToSelect(false);
    selection.clear();
  }

  // The mode then lasts as long as the selection does.
  function startEdit(kind) {
    setWantsToSelect(false);
    onAction(kind);
  }

  const header = (
    <>
      <ChipRow>
        <CatalogLinks business={business} />
      </ChipRow>
      {filterBar}
      {rows.length > 0 && (
        <Row justify="space-between">
          <Button
            small
            variant="secondary"
            icon={isSelecting ? 'close' : 'checkbox-outline'}
            label={t(isSelecting ? 'selection.stop' : 'selection.start')}
            onPress={isSelecting ? stopSelecting : () => setWantsToSelect(true)}
          />
          {!isSelecting && <VisibilityCaption />}
        </Row>
      )}
    </>
  );
  const footer = isSelecting && (
    <>
      <SelectionSummary selection={selection} filters={filters} />
      <Row>
        <Button variant="secondary" label={t('actions.cancel')} onPress={stopSelecting} />
        <ActionsButton
          count={selection.count}
          kinds={actionsFor(business.role, selection, rows)}
          onAction={startEdit}
        />
      </Row>
    </>
  );

  return (
    <Screen
      {...heading}
      scroll={false}
      actions={
        <IconButton
          variant="primary"
          icon="add"
          label={t('inventory:products.add')}
          to={toProductEditor(business.id, 'new')}
        />
      }
      footer={footer}
    >
      <PagedList
        query={products}
        items={rows}
        renderItem={({ item }) => (
          <OwnProductCard {...propsOfRow(item)} isSelecting={isSelecting} />
        )}
        header={header}
        empty={empty}
      />
    </Screen>
  );
}
