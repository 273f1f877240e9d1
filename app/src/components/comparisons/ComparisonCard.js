import { stateAt } from '@lukluk/domain/quotes/states';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../services/clock';
import { ShopLogo } from '../catalog/ShopLogo';
import { Badge, Card, Footnote, Icon, makeStyles, Row, Stack, Text } from '../kit';

const shopsOf = (requests) => requests.map(({ shop }) => shop.name).join(', ');

function Progress({ requests, chosenRequestIds }) {
  const { t } = useTranslation('comparisons');
  const now = useServerNow(requests.map(({ expiresAt }) => expiresAt));
  const inState = (state) => requests.find((request) => stateAt(request, now) === state);
  const chosen = requests.filter(({ id }) => chosenRequestIds.includes(id));
  if (chosen.length > 0) {
    return (
      <Badge tone="success" icon="checkmark" label={t('youChose', { shops: shopsOf(chosen) })} />
    );
  }
  if (!inState('quoted') && !inState('submitted')) return <Badge label={t('list.closed')} />;

  const count = requests.filter(({ expiresAt }) => expiresAt).length;
  return (
    <Badge
      tone={inState('submitted') ? 'warning' : 'info'}
      label={t('replied', { count, total: requests.length })}
    />
  );
}

export function ComparisonCard({ comparison: { id, name, requests, chosenRequestIds } }) {
  const { t } = useTranslation('comparisons');
  const styles = useStyles();
  const unreadCount = requests.filter(({ unread }) => unread).length;
  return (
    <Card to={{ screen: 'Comparison', params: { comparisonId: id } }}>
      <Row>
        <Stack gap="none" grow>
          <Text variant="subheading" numberOfLines={2}>
            {name}
          </Text>
          <Footnote numberOfLines={1}>{shopsOf(requests)}</Footnote>
        </Stack>
        {unreadCount > 0 && <Badge tone="brand" label={t('list.unread', { count: unreadCount })} />}
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
      <Row wrap justify="space-between">
        <Row wrap gap="xs" aria-hidden style={styles.logos}>
          {requests.map((request) => (
            <ShopLogo key={request.id} shop={request.shop} size={32} />
          ))}
        </Row>
        <Progress requests={requests} chosenRequestIds={chosenRequestIds} />
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(() => ({
  logos: { flexShrink: 1 },
}));
