import { dotted } from '@lukluk/domain/catalog/wording';
import { lineAt, nextMultiBuy } from '@lukluk/domain/deals/prices';
import { offerText } from '@lukluk/domain/deals/wording';
import { withVat } from '@lukluk/domain/money/vat';
import { MAX_QUANTITY } from '@lukluk/domain/quotes/limits';
import { useTranslation } from 'react-i18next';
import { Button, Row, Stack, Text } from '../../../components/kit';
import { setCartLine } from '../../../stores/cart';
import { serverNow } from '../../../stores/serverClock';

/** What a multi-buy saves on a cart's line, and how many more would make the next one. */
export function MultiBuyNote({ line, item, isLocked }) {
  const { t, i18n } = useTranslation('deals');
  const { product, qty } = line;
  const now = serverNow();
  const { bundle, savingVt } = lineAt(product, qty, now);
  if (!bundle) return null;

  const next = nextMultiBuy(product, qty, now);
  const isInReach = next && next.qty <= Math.min(product.stock ?? Infinity, MAX_QUANTITY);
  const count = next && next.qty - qty;
  const inWords = (some) =>
    offerText(i18n.language, { ...some, priceVt: withVat(some.priceVt, product.shop) });
  return (
    <Row>
      <Stack gap="xxs" grow>
        {savingVt > 0 && (
          <Text variant="label" color="dealText">
            {t('multiBuy.saves', {
              offer: inWords(bundle),
              saving: withVat(savingVt, product.shop),
            })}
          </Text>
        )}
        {isInReach && (
          <Text variant="small">{t('multiBuy.more', { count, offer: inWords(next.bundle) })}</Text>
        )}
      </Stack>
      {isInReach && (
        <Button
          small
          variant="soft"
          label={t('multiBuy.add', { count })}
          aria-label={dotted(t('multiBuy.add', { count }), item)}
          disabled={isLocked}
          onPress={() => setCartLine({ ...line, qty: next.qty })}
        />
      )}
    </Row>
  );
}
