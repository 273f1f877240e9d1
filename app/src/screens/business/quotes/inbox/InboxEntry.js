import { dotted } from '@lukluk/domain/catalog/wording';
import { currentDocument, orderStage } from '@lukluk/domain/quotes/orders';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Footnote, Row, Stack, Text } from '../../../../components/kit';
import { HeadlineTotal } from '../../../../components/quotes/HeadlineTotal';
import { useItemNames, useShopTimeText } from '../../../../components/quotes/hooks';
import { StateBadge } from '../../../../components/quotes/StateBadge';
import { Waited } from './Waited';

/** Since when it has been the shop's turn, if it is. */
function waitingSince(request) {
  if (request.state === 'submitted') return request.createdAt;
  return orderStage(request) === 'to_prepare' ? request.closedAt : null;
}

/** A request in the inbox. */
export function InboxEntry({ request, namesItems }) {
  const { t } = useTranslation('desk');
  const namesOf = useItemNames();
  const { reference, shop, shopper, organisation, deliveryMethod, unreadMessages } = request;
  const timeText = useShopTimeText(shop);
  const { lines } = request.order ? currentDocument(request) : request;
  const byName = request.quotation ? 0 : lines.filter(({ productId }) => !productId).length;
  const since = waitingSince(request);
  return (
    <Stack gap="xxs">
      <Row>
        <Text variant="strong" numberOfLines={2} grow>
          {dotted(shopper.name, organisation)}
        </Text>
        {since ? (
          <Waited since={since} />
        ) : (
          <Footnote>{timeText(request.createdAt, 'day')}</Footnote>
        )}
      </Row>
      <Footnote>
        {dotted(
          namesItems && reference,
          t('inbox.items', { count: lines.length }) + (byName ? t('inbox.byName', { byName }) : ''),
          t(deliveryMethod === 'collection' ? 'inbox.collection' : 'inbox.delivery'),
        )}
      </Footnote>
      {namesItems && <Footnote numberOfLines={1}>{namesOf(lines)}</Footnote>}
      <Row wrap gap="xs" style={styles.standing}>
        <StateBadge request={request} side="shop" />
        {unreadMessages > 0 && (
          <Badge
            role="img"
            aria-label={t('inbox.unread', { count: unreadMessages })}
            tone="brand"
            icon="chatbubble"
            label={String(unreadMessages)}
          />
        )}
        <HeadlineTotal request={request} variant="label" style={styles.total} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ standing: { marginTop: 2 }, total: { marginLeft: 'auto' } });
