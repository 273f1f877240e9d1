import { photoOf } from '@lukluk/domain/catalog/arrangement';
import { unitPriceText } from '@lukluk/domain/matching/wording';
import { useTranslation } from 'react-i18next';
import { DealTag } from '../../../components/catalog/DealTag';
import { Differences } from '../../../components/catalog/Differences';
import { useNameOf, usePrice } from '../../../components/catalog/hooks';
import { columnsIn, PRODUCT_ROW } from '../../../components/catalog/measures';
import { FullPrice } from '../../../components/catalog/Price';
import { ProductPicture } from '../../../components/catalog/ProductPicture';
import { inRowsOf } from '../../../components/catalog/TileRow';
import {
  Badge,
  Card,
  Footnote,
  makeStyles,
  Row,
  Section,
  Stack,
  Text,
  useLayout,
} from '../../../components/kit';
import { useElsewhere } from '../../../services/catalog';
import { useLanguage } from '../../../stores/preferences';

const useUnitPriceText = (product, pack) =>
  unitPriceText(useLanguage(), pack, usePrice(product).payableVt);

function Offer({ product, pack, width }) {
  const styles = useStyles();
  const nameOf = useNameOf();
  const price = usePrice(product);
  const unitPrice = useUnitPriceText(product, pack);
  return (
    <Card flush to={{ screen: 'Product', params: { productId: product.id } }} style={{ width }}>
      <Row gap="md" align="flex-start" style={styles.offer}>
        {photoOf(product) && <ProductPicture product={product} style={styles.picture} />}
        <Stack gap="xxs" grow>
          <Text variant="strong">{product.shop.name}</Text>
          <Footnote>{nameOf(product)}</Footnote>
          <Differences match={product} />
          <FullPrice product={product} price={price} />
          <Row wrap>
            {unitPrice && <Badge label={unitPrice} />}
            <DealTag price={price} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

/** The product, or its like, at other shops. Once any pack differs, all are priced by the unit too. */
export function AtOtherShops({ product }) {
  const { t } = useTranslation('storefront');
  const { count, width } = columnsIn(useLayout().contentWidth, PRODUCT_ROW);
  const offers = useElsewhere(product.id).data ?? [];
  const ownPack = offers.find(({ packs }) => packs)?.packs.wanted;
  const unitPrice = useUnitPriceText(product, ownPack);
  if (offers.length === 0) return null;

  return (
    <Section
      title={t('elsewhere.title')}
      hint={unitPrice && t('elsewhere.here', { shop: product.shop.name, unitPrice })}
    >
      {inRowsOf(count, offers).map((row) => (
        <Row key={row[0].id} gap="md" align="stretch">
          {row.map((offer) => (
            <Offer
              key={offer.id}
              product={offer}
              pack={offer.packs ? offer.packs.offered : ownPack}
              width={width}
            />
          ))}
        </Row>
      ))}
    </Section>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  offer: { padding: space.md },
  picture: { width: 66, height: 66, borderRadius: radius.sm },
}));
