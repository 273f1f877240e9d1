import { can } from '@lukluk/domain/businesses/roles';
import { formatNumber } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, IconTile, Row, Stack, Text } from '../../../components/kit';

const CARDS = [
  { name: 'totalProducts', icon: 'cube-outline', screen: 'Products', permission: 'editCatalog' },
  {
    name: 'activeListings',
    icon: 'eye-outline',
    tone: 'success',
    screen: 'Products',
    permission: 'editCatalog',
  },
  {
    name: 'categories',
    icon: 'folder-open-outline',
    screen: 'Categories',
    permission: 'editCatalog',
  },
  { name: 'staff', icon: 'people-outline', screen: 'Staff', permission: 'manageStaff' },
  {
    name: 'activeDeals',
    icon: 'pricetag-outline',
    tone: 'dealSoft',
    screen: 'DealPlanner',
    permission: 'manageDeals',
  },
];

/** Every member sees every count. It is a link for those whose role may open its screen. */
function CountCard({ card: { name, icon, tone, screen, permission }, value, business }) {
  const { t } = useTranslation('businesses');
  const label = t(`dashboard.counts.${name}`);
  const link = can(business.role, permission) && {
    to: { screen, params: { businessId: business.id } },
    label: t('dashboard.count', { label, value }),
  };
  return (
    <Card gap="sm" style={styles.card} {...link}>
      <Row justify="space-between">
        <IconTile name={icon} tone={tone} size={36} />
        {link && <Icon name="chevron-forward" size={16} color="muted" />}
      </Row>
      <Stack gap="none">
        <Text variant="title" level={0}>
          {formatNumber(value)}
        </Text>
        <Text variant="small" color="muted">
          {label}
        </Text>
      </Stack>
    </Card>
  );
}

export function CountCards({ business, counts }) {
  return (
    <Row wrap gap="md" align="stretch">
      {CARDS.map((card) => (
        <CountCard key={card.name} card={card} value={counts[card.name]} business={business} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 132 },
});
