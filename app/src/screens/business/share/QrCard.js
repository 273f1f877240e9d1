import { withoutScheme } from '@lukluk/domain/sharing/links';
import { useTranslation } from 'react-i18next';
import { BrandBand } from '../../../components/catalog/BrandBand';
import { ShopLogo } from '../../../components/catalog/ShopLogo';
import { Icon, makeStyles, Picture, Row, ShopTheme, Text } from '../../../components/kit';
import { qrCodePath } from '../../../services/sharing';

const CODE_SIZE = 224;

export function QrCard({ shop, link }) {
  const { t } = useTranslation('appearance');
  const styles = useStyles();
  return (
    <ShopTheme shop={shop}>
      <BrandBand style={styles.card}>
        <Row gap="md" style={styles.fitted}>
          <ShopLogo shop={shop} size={44} onBrand />
          <Text variant="heading" color="onBrand" style={styles.name}>
            {shop.name}
          </Text>
        </Row>
        <Picture
          url={qrCodePath(shop)}
          fit="contain"
          label={t('share.code', { name: shop.name })}
          fallback={<Icon name="cloud-offline-outline" size={40} color="outline" />}
          style={styles.code}
        />
        <Text variant="label" color="onBrand" align="center" selectable style={styles.fitted}>
          {withoutScheme(link)}
        </Text>
      </BrandBand>
    </ShopTheme>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: { alignItems: 'center', gap: space.lg, padding: space.lg, borderRadius: radius.xl },
  fitted: { maxWidth: '100%' },
  name: { flexShrink: 1 },
  code: {
    width: CODE_SIZE,
    height: CODE_SIZE,
    backgroundColor: colors.white,
    borderRadius: radius.md,
  },
}));
