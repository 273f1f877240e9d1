import { dotted } from '@lukluk/domain/catalog/wording';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ShopLogo } from '../catalog/ShopLogo';
import { Badge, Card, Footnote, Row, Stack, Text } from '../kit';
import { HeadlineTotal } from './HeadlineTotal';
import { useItemNames, useRequestStatus, useShopTimeText } from './hooks';
import { StateBadge } from './StateBadge';

/** A request in its shopper's list. Other props go to the card. */
export function RequestCard({ request, trailing, ...props }) {
  const { t } = useTranslation('quotes');
  const { reference, shop, lines, createdAt, order, unread, unreadMessages } = request;
  const timeText = useShopTimeText(shop);
  const isOffer = useRequestStatus(request).status === 'quoted' || order !== null;
  const itemNames = useItemNames()(lines);
  return (
    <Card gap="sm" {...props}>
      <Row gap="md">
        <ShopLogo shop={shop} />
        <Stack gap="none" grow>
          <Text variant="subheading" numberOfLines={2}>
            {shop.name}
          </Text>
          <Footnote>{dotted(reference, timeText(createdAt, 'dayAndTime'))}</Footnote>
          <Footnote numberOfLines={1}>
            {dotted(t('items.count', { count: lines.length }), itemNames)}
          </Footnote>
        </Stack>
        {trailing}
      </Row>
      <Row wrap gap="xs">
        <StateBadge request={request} />
        {unread && <Badge tone="brand" label={t('myQuotes.unread')} />}
        {unreadMessages > 0 && (
          <Badge
            tone="brand"
            icon="chatbubble"
            label={t('timeline.unread', { count: unreadMessages })}
          />
        )}
        <HeadlineTotal
          request={request}
          variant="price"
          color={isOffer ? 'ink' : 'muted'}
          style={styles.total}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ total: { marginLeft: 'auto' } });
