import { offeredDelivery } from '@lukluk/domain/businesses/delivery';
import { dotted } from '@lukluk/domain/catalog/wording';
import { formatVatu } from '@lukluk/domain/money/format';
import { withVat } from '@lukluk/domain/money/vat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ShopLogo } from '../../../components/catalog/ShopLogo';
import { Button, Card, Notice, Row, Select, Stack, Text } from '../../../components/kit';
import { PickSheet } from './PickSheet';
import { PlanLine } from './PlanLine';

const LINES_AT_FIRST = 15;

function DeliverySelect({ plan: { shop, delivery }, onChange }) {
  const { t } = useTranslation('quotes');
  const options = offeredDelivery(shop).map(({ method, feeVt, note }) => ({
    value: method,
    label: dotted(
      t(`delivery.${method}`),
      feeVt > 0 ? formatVatu(withVat(feeVt, shop)) : t('delivery.free'),
    ),
    hint: note,
  }));
  return (
    <Select
      label={t('delivery.method')}
      options={options}
      value={delivery.method}
      onChange={onChange}
    />
  );
}

/** What one shop will be asked for. `changedLines` are those that the server found changed. */
export function PlanCard({ plan, changedLines = [], onEdit }) {
  const { t } = useTranslation('comparisons');
  const [openItem, setOpenItem] = useState(null);
  const [showsAll, setShowsAll] = useState(false);
  const { shop, lines, asked, totalVt } = plan;

  const shown = showsAll ? lines : lines.slice(0, LINES_AT_FIRST);
  const likely = shown.filter(({ suggestion }) => suggestion?.fit === 'likely');
  const unpricedCount = asked.filter(({ match }) => !match || match.unitPriceVt === null).length;
  const confirmSuggestions = (confirmed) =>
    onEdit({
      picks: Object.fromEntries(
        confirmed.map(({ item, suggestion }) => [item, { choice: suggestion.productId }]),
      ),
    });

  return (
    <Card role="group" aria-label={shop.name}>
      <Row gap="md">
        <ShopLogo shop={shop} size={44} />
        <Stack gap="none" grow>
          <Text variant="subheading" level={2}>
            {shop.name}
          </Text>
          <Text variant="small" color="muted">
            {dotted(
              unpricedCount < asked.length && t('ask.aboutInAll', { total: totalVt }),
              unpricedCount > 0 && t('ask.toBePriced', { count: unpricedCount }),
            )}
          </Text>
        </Stack>
      </Row>
      <Stack gap="none">
        {shown.map((line) => (
          <PlanLine
            key={line.item}
            shop={shop}
            line={line}
            hasChanged={changedLines.some(({ productId }) => productId === line.choice)}
            onOpen={() => setOpenItem(line.item)}
            onConfirm={() => confirmSuggestions([line])}
          />
        ))}
      </Stack>
      {likely.length > 1 && (
        <Button
          small
          variant="soft"
          icon="checkmark-done"
          label={t('ask.useAll', { count: likely.length })}
          onPress={() => confirmSuggestions(likely)}
        />
      )}
      {shown.length < lines.length && (
        <Button
          small
          variant="secondary"
          label={t('ask.showAll', { count: lines.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {asked.length > 0 ? (
        <DeliverySelect plan={plan} onChange={(method) => onEdit({ method })} />
      ) : (
        <Notice tone="warning" message={t('ask.allLeftOut')} />
      )}
      {openItem !== null && (
        <PickSheet
          shop={shop}
          line={lines[openItem]}
          onPick={(pick) => onEdit({ picks: { [openItem]: pick } })}
          onClose={() => setOpenItem(null)}
        />
      )}
    </Card>
  );
}
