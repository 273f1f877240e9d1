import { headlineTotal, shortLines } from '@lukluk/domain/quotes/lines';
import { useTranslation } from 'react-i18next';
import { ShopLogo } from '../catalog/ShopLogo';
import { Card, Footnote, makeStyles, Notice, Row, Stack, Text } from '../kit';
import { HeadlineTotal } from './HeadlineTotal';
import { useRequestStatus, useShopTimeText } from './hooks';
import { StateBadge } from './StateBadge';

// The statuses in which a shop that is deleted leaves its shopper.
const LEFT_BY_SHOP = ['cancelled', 'expired', 'accepted', 'ready'];

function standingKey({ contacts, order }, side, status) {
  if (!contacts.shop && LEFT_BY_SHOP.includes(status)) return 'quote.shopGone';
  if (!contacts.shopper && order && status !== 'handed_over') return 'quote.shopperGone';
  return `standing.${side}.${status}`;
}

function totalKey({ order, quotation }) {
  if (order) return 'quote.orderTotal';
  return quotation ? 'quote.quotedTotal' : 'quote.estimate';
}

/** Where a request stands, for its 'shopper' or its 'shop': state, total and the shop's message. */
export function RequestSummary({ request, side, children }) {
  const { t } = useTranslation('quotes');
  const styles = useStyles();
  const { shop, shopper, quotation, closedAt, readyAt, handedOverAt } = request;
  const { status, can } = useRequestStatus(request);
  const timeText = useShopTimeText(shop);
  const totalVt = headlineTotal(request);
  const shortCount = can('accept') ? shortLines(request).length : 0;
  const facts = {
    shop: shop.name,
    shopper: shopper.name,
    lastDay: quotation && timeText(quotation.validUntil, 'date'),
    closedOn: closedAt && timeText(closedAt, 'date'),
    markedOn: (handedOverAt ?? readyAt) && timeText(handedOverAt ?? readyAt, 'date'),
  };
  return (
    <Card highlighted={side === 'shop' ? status === 'submitted' : can('accept')}>
      <Row wrap justify="space-between">
        <StateBadge request={request} side={side} />
        {quotation?.revision > 1 && (
          <Footnote>{t('quote.revision', { revision: quotation.revision })}</Footnote>
        )}
      </Row>
      {totalVt !== null && (
        <Row gap="md">
          {side === 'shopper' && <ShopLogo shop={shop} />}
          <Stack gap="none" grow>
            <Text variant="label" color="muted">
              {t(totalKey(request))}
            </Text>
            <HeadlineTotal request={request} variant="display" />
          </Stack>
        </Row>
      )}
      <Text>{t(standingKey(request, side, status), facts)}</Text>
      {status === 'cannotSupply' && quotation.refusalReason && (
        <Text variant="strong">{t(`refusalReasons.${quotation.refusalReason}`)}</Text>
      )}
      {side === 'shopper' && shortCount > 0 && (
        <Notice tone="warning" message={t('decisions.shortfall', { count: shortCount })} />
      )}
      {quotation?.message ? (
        <Stack gap="xxs" style={styles.message}>
          <Text variant="caption" color="muted">
            {t('quote.message', { context: side })}
          </Text>
          <Text selectable>{quotation.message}</Text>
        </Stack>
      ) : null}
      {children}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  message: { padding: space.md, backgroundColor: colors.well, borderRadius: radius.md },
}));
