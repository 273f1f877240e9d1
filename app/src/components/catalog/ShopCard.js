import { dotted, nextChangeText } from '@lukluk/domain/catalog/wording';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRememberShop } from '../../services/catalog';
import { useLanguage } from '../../stores/preferences';
import { Badge, Card, makeStyles, Picture, Row, ShopTheme, Stack, Text } from '../kit';
import { BrandBand } from './BrandBand';
import { useOpeningStatus } from './hooks';
import { OpenBadge } from './OpenBadge';
import { ShopLogo } from './ShopLogo';

function Cover({ shop }) {
  const styles = useStyles();
  return (
    <ShopTheme shop={shop}>
      <BrandBand style={styles.cover}>
        {shop.coverUrl && <Picture url={shop.coverUrl} style={StyleSheet.absoluteFill} />}
      </BrandBand>
    </ShopTheme>
  );
}

/** A link to a shop, with its live status. */
export function ShopCard({ shop, showsCover, style }) {
  const { t } = useTranslation('storefront');
  const styles = useStyles();
  const rememberShop = useRememberShop();
  const status = useOpeningStatus(shop);
  const nextChange = nextChangeText(useLanguage(), status);
  const about = dotted(shop.town, shop.tagline);
  return (
    <Card
      flush
      to={{ screen: 'Shop', params: { slug: shop.slug } }}
      onPress={() => rememberShop(shop)}
      style={style}
    >
      {showsCover && <Cover shop={shop} />}
      <Row gap="md" style={styles.body}>
        <ShopLogo shop={shop} size={60} />
        <Stack gap="xxs" grow>
          <Row>
            <Text variant="subheading" numberOfLines={2} grow>
              {shop.name}
            </Text>
            {shop.activeDeals > 0 && (
              <Badge tone="dealSoft" label={t('shop.deals', { count: shop.activeDeals })} />
            )}
          </Row>
          {about ? (
            <Text variant="small" color="muted" numberOfLines={1}>
              {about}
            </Text>
          ) : null}
          <Row style={styles.status}>
            <OpenBadge status={status} />
            <Text variant="small" color="muted" grow>
              {nextChange}
            </Text>
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  cover: { height: 96 },
  body: { padding: space.md },
  status: { marginTop: space.xxs },
}));
