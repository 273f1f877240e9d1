import { dotted } from '@lukluk/domain/catalog/wording';
import { withVat } from '@lukluk/domain/money/vat';
import { withPackInName } from '@lukluk/domain/names/unitPacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../../components/catalog/hooks';
import { ShopLogo } from '../../../../components/catalog/ShopLogo';
import { Icon, ListGroup, ListRow, Text } from '../../../../components/kit';
import { PickSheet } from './PickSheet';

function PlanLine({ shop, line: { item, match, qty }, hasChanged, onPress }) {
  const { t } = useTranslation('lists');
  const nameOf = useNameOf();
  const wanted = t('counted', { qty: item.qty, name: nameOf(item) });
  const asked = t('counted', { qty, name: nameOf(match ? withPackInName(match) : item) });
  const priceVt = match?.unitPriceVt ?? null;
  return (
    <ListRow
      title={asked}
      subtitle={dotted(
        !match && t('plan.byName'),
        asked !== wanted && t('plan.for', { wanted }),
        hasChanged && t('plan.priceChanged'),
      )}
      trailing={
        priceVt !== null && (
          <Text variant="small" color={hasChanged ? 'warning' : 'muted'} align="right">
            {t('plan.each', { price: withVat(priceVt, shop) })}
          </Text>
        )
      }
      onPress={onPress}
    />
  );
}

/** What one shop will get. Opened, it shows every line. `changedLines`, from a refusal, always show. */
export function PlanCard({ plan, changedLines = [], onChange }) {
  const { t } = useTranslation('lists');
  const [isOpen, setOpen] = useState(false);
  const [pickingId, setPickingId] = useState(null);
  const { shop, lines, totals } = plan;
  const { totalVt: total, unpricedCount } = totals;
  const pricedCount = lines.length - unpricedCount;
  const hasChanged = ({ match }) =>
    changedLines.some(({ productId }) => productId === match?.productId);
  const picking = lines.find(({ item }) => item.id === pickingId);

  return (
    <>
      <ListGroup>
        <ListRow
          aria-expanded={isOpen}
          leading={<ShopLogo shop={shop} size={40} />}
          title={shop.name}
          subtitle={dotted(
            pricedCount > 0 && t('plan.priced', { count: pricedCount, total }),
            unpricedCount > 0 && t('plan.unpriced', { count: unpricedCount }),
          )}
          trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />}
          chevron={false}
          onPress={() => setOpen(!isOpen)}
        />
        {lines
          .filter((line) => isOpen || hasChanged(line))
          .map((line) => (
            <PlanLine
              key={line.item.id}
              shop={shop}
              line={line}
              hasChanged={hasChanged(line)}
              onPress={() => setPickingId(line.item.id)}
            />
          ))}
      </ListGroup>
      {picking && (
        <PickSheet
          item={picking.item}
          stockists={[plan]}
          onChange={onChange}
          onClose={() => setPickingId(null)}
        />
      )}
    </>
  );
}
