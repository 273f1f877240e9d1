import { dotted, nextChangeText } from '@lukluk/domain/catalog/wording';
import { useTranslation } from 'react-i18next';
import { useRememberShop } from '../../services/catalog';
import { useLanguage } from '../../stores/preferences';
import { Badge, Card, Footnote, makeStyles, Row, ShopTheme, Stack } from '../kit';
import { useOpeningStatus } from './hooks';
import { OpenBadge } from './OpenBadge';
import { ShopLogo } from './ShopLogo';
import { MarkedName } from './MarkedName';
import { Signboard } from './Signboard';

const COVER_SHARE = 0.36;

function ShopLink({ shop, ...card }) {
  const rememberShop = useRememberShop();
  const to = { screen: 'Shop', params: { slug: shop.slug } };
  return <Card flush to={to} onPress={() => rememberShop(shop)} {...card} />;
}

function About({ shop: { town, tagline } }) {
  if (!town && !tagline) return null;
  return <Footnote numberOfLines={1}>{dotted(town, tagline)}</Footnote>;
}

function DealCount({ shop: { activeDeals: count } }) {
  const { t } = useTranslation('storefront');
  return count > 0 && <Badge tone="dealSoft" icon="pricetag" label={t('shop.deals', { count })} />;
}

function Status({ shop, children }) {
  const styles = useStyles();
  const status = useOpeningStatus(shop);
  return (
    <Row style={styles.status}>
      <OpenBadge status={status} />
      <Footnote grow>{nextChangeText(useLanguage(), status)}</Footnote>
      {children}
    </Row>
  );
}

/** A link to a shop, with its live status. */
export function ShopCard({ shop, style }) {
  const styles = useStyles();
  return (
    <ShopLink shop={shop} style={style}>
      <Row gap="md" style={styles.compact}>
        <ShopLogo shop={shop} size={60} />
        <Stack gap="xxs" grow>
          <Row>
            <MarkedName shop={shop} variant="subheading" numberOfLines={2} grow />
            <DealCount shop={shop} />
          </Row>
          <About shop={shop} />
          <Status shop={shop} />
        </Stack>
      </Row>
    </ShopLink>
  );
}

/** The same under the shop's own signboard, for a wide window. */
export function LargeShopCard({ shop, style }) {
  const styles = useStyles();
  return (
    <ShopLink shop={shop} style={style}>
      <ShopTheme shop={shop}>
        <Signboard shop={shop} coverShare={COVER_SHARE} coverSize="card">
          <Row gap="md" style={[styles.sign, shop.coverUrl && styles.clearOfCover]}>
            <ShopLogo shop={shop} size={60} onBrand />
            <MarkedName shop={shop} variant="price" color="onBrand" numberOfLines={2} grow />
          </Row>
        </Signboard>
      </ShopTheme>
      <Stack gap="xs" justify="center" style={styles.facts}>
        <About shop={shop} />
        <Status shop={shop}>
          <DealCount shop={shop} />
        </Status>
      </Stack>
    </ShopLink>
  );
}

const useStyles = makeStyles(({ space }) => ({
  compact: { padding: space.md },
  status: { marginTop: space.xxs },
  sign: { padding: space.lg },
  clearOfCover: { width: `${(1 - COVER_SHARE) * 100}%`, paddingRight: 0 },
  facts: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
