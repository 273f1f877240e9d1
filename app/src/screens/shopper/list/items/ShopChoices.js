import { dotted } from '@lukluk/domain/catalog/wording';
import { workedOutQty } from '@lukluk/domain/lists/askPlans';
import { withPick } from '@lukluk/domain/lists/listEdits';
import { differencesText } from '@lukluk/domain/matching/wording';
import { formatVatu } from '@lukluk/domain/money/format';
import { withVat } from '@lukluk/domain/money/vat';
import { quantity } from '@lukluk/domain/quotes/inputs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../../components/catalog/hooks';
import { Button, Input, RadioGroup, Stack } from '../../../../components/kit';
import { useLineName } from '../../../../components/quotes/hooks';
import { useLanguage } from '../../../../stores/preferences';

/** Starts empty: the item's own quantity, left by oversight, could buy half of what is needed. */
function OwnQuantity({ line: { item, match, picked, qty }, onChange }) {
  const { t } = useTranslation('lists');
  const nameOf = useNameOf();
  const productName = useLineName();
  const [text, setText] = useState(match ? String(qty) : '');

  function type(typed) {
    setText(typed);
    onChange(quantity.safeParse(typed).data);
  }

  return (
    <Input
      label={t('pick.howMany', { product: productName(picked) })}
      inputMode="numeric"
      value={text}
      error={!match && t('pick.quantityNeeded', { qty: item.qty, item: nameOf(item) })}
      trailing={
        !text && (
          <Button
            small
            variant="ghost"
            label={t('pick.asMany', { qty: item.qty })}
            onPress={() => type(String(item.qty))}
          />
        )
      }
      onChangeText={type}
    />
  );
}

function AtShop({ shop, line, onPick }) {
  const { t } = useTranslation('lists');
  const language = useLanguage();
  const nameOf = useLineName();
  const { item, matches, picked } = line;

  function optionFor(match) {
    const qty = workedOutQty(item, match);
    return {
      value: match.productId,
      label: nameOf(match),
      hint: dotted(
        differencesText(language, match.differences),
        qty && qty !== item.qty && t('pick.takes', { qty }),
      ),
      detail: match.unitPriceVt !== null && formatVatu(withVat(match.unitPriceVt, shop)),
    };
  }
  const byName = { value: null, label: t('pick.byName'), hint: t('pick.byNameHint') };

  return (
    <Stack gap="sm">
      <RadioGroup
        label={shop.name}
        options={[...matches.map(optionFor), byName]}
        value={picked?.productId ?? null}
        onChange={(productId) => productId !== picked?.productId && onPick({ productId })}
      />
      {picked && !workedOutQty(item, picked) && (
        <OwnQuantity
          key={picked.productId}
          line={line}
          onChange={(qty) => onPick({ productId: picked.productId, qty, forQty: item.qty })}
        />
      )}
    </Stack>
  );
}

export const lineFor = ({ lines }, item) => lines.find((line) => line.item.id === item.id);

/** What each of `stockists` is asked for one item: one of its products, or the item by name. */
export const ShopChoices = ({ item, stockists, onChange }) =>
  stockists.map((stockist) => (
    <AtShop
      key={`${stockist.shop.id}/${item.id}`}
      shop={stockist.shop}
      line={lineFor(stockist, item)}
      onPick={(pick) => onChange((list) => withPick(list, item.id, stockist.shop.id, pick))}
    />
  ));

/** Whether a product is picked whose quantity the shopper has yet to give. */
export const awaitsQuantity = (stockists, item) =>
  stockists
    .map((stockist) => lineFor(stockist, item))
    .some(({ picked, match }) => picked && !match);
