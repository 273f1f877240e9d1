import { can } from '@lukluk/domain/businesses/roles';
import { formatNumber } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import { Card, Footnote, Icon, IconTile, makeStyles, Row, Text } from '../../../components/kit';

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
    permission: 'viewDeals',
  },
];

/** Every member sees every count. It is a link for those whose role may open its screen. */
function CountCard({ card: { name, icon, tone, screen, permission }, value, business }) {
  const { t } = useTranslation('businesses');
  const styles = useStyles();
  const label = t(`dashboard.counts.${name}`);
  const link = can(business.role, permission) && {
    to: { screen, params: { businessId: business.id } },
    label: t('dashboard.count', { label, value }),
  };
  return (
    <Card gap="sm" style={styles.card} {...link}>
      <Row wrap>
        <IconTile name={icon} tone={tone} size={32} />
        <Text variant="title" level={0}>
          {formatNumber(value)}
        </Text>
      </Row>
      <Row gap="xxs">
        <Footnote grow>{label}</Footnote>
        {link && <Icon name="chevron-forward" size={14} color="muted" />}
      </Row>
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

const useStyles = makeStyles(({ space }) => ({
  card: { flexGrow: 1, flexBasis: 132, paddingLeft: space.md, paddingRight: space.sm },
}));
