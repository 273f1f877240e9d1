import { dotted } from '@lukluk/domain/catalog/wording';
import { descriptionIn } from '@lukluk/domain/deals/wording';
import { ShopLogo } from '../../../components/catalog/ShopLogo';
import { DealBanner, linkToDeal } from '../../../components/deals/DealBanner';
import {
  Card,
  Footnote,
  Icon,
  makeStyles,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components/kit';
import { useLanguage } from '../../../stores/preferences';
import { BestProducts } from './BestProducts';

export function DealCard({ deal, width }) {
  const styles = useStyles();
  const { shop } = deal;
  const description = descriptionIn(useLanguage(), deal);
  const isAnnouncement = deal.productCount === 0 && description !== '';
  const about = dotted(shop.town, !isAnnouncement && description);
  return (
    <Card flush style={{ width }}>
      <Touchable to={linkToDeal(deal)} style={styles.link}>
        <DealBanner deal={deal} style={styles.banner} />
        <Row gap="md" style={styles.shop}>
          <ShopLogo shop={shop} size={40} />
          <Stack gap="none" grow>
            <Text variant="strong" numberOfLines={1}>
              {shop.name}
            </Text>
            {about ? <Footnote numberOfLines={1}>{about}</Footnote> : null}
          </Stack>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Row>
        {isAnnouncement && (
          <Text numberOfLines={5} style={styles.text}>
            {description}
          </Text>
        )}
      </Touchable>
      <BestProducts products={deal.bestProducts ?? []} />
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  link: { outlineOffset: -3 },
  banner: { borderRadius: 0 },
  text: { marginHorizontal: space.lg, marginBottom: space.lg },
  shop: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
