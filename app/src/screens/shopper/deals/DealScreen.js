import { startsText } from '@lukluk/domain/deals/wording';
import { dealPath } from '@lukluk/domain/sharing/links';
import { useTranslation } from 'react-i18next';
import { ShopBar } from '../../../components/catalog/ShopBar';
import { BannerRow } from '../../../components/deals/BannerRow';
import { DealSurface } from '../../../components/deals/DealSurface';
import { useForeignZoneName, useTitleOf } from '../../../components/deals/hooks';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  hasContent,
  makeStyles,
  PlaceholderScreen,
  Row,
  Screen,
  Section,
  ShopTheme,
  Stack,
  Text,
  useLayout,
} from '../../../components/kit';
import { useShop } from '../../../services/catalog';
import { useDeal, useLiveDeals } from '../../../services/deals';
import { serverNow } from '../../../stores/serverClock';
import { DealCatalog } from './DealCatalog';

function WaysOn({ shop, grow }) {
  const { t } = useTranslation('deals');
  return (
    <>
      <Button
        grow={grow}
        label={t('visit', { name: shop.name })}
        to={{ screen: 'Shop', params: { slug: shop.slug } }}
      />
      <Button grow={grow} label={t('otherDeals')} variant="secondary" to={{ screen: 'Deals' }} />
    </>
  );
}

/** Last week's post is still about, so it leads to this week's deals. */
function EndedDeal({ deal: { shop }, title }) {
  const { t } = useTranslation('deals');
  const { contentWidth } = useLayout();
  const live = useLiveDeals({ shop: shop.id });
  return (
    <>
      <EmptyState icon="hourglass-outline" title={t('ended')} message={t('endedHint', { title })}>
        <WaysOn shop={shop} />
      </EmptyState>
      {live.deals.length > 0 && (
        <Section title={t('onNow')}>
          <BannerRow {...live} width={contentWidth} />
        </Section>
      )}
    </>
  );
}

function AnnouncedDeal({ deal, title }) {
  const { t, i18n } = useTranslation('deals');
  const styles = useStyles();
  const { timezone } = deal.shop;
  const zoneName = useForeignZoneName(timezone);
  const starts = startsText(deal, { language: i18n.language, timezone, now: serverNow() });
  return (
    <Card flush style={styles.card}>
      <DealSurface style={styles.part}>
        <Badge tone="onDeal" icon="megaphone-outline" label={t('comingSoon')} />
        <Text variant="display" level={1} color="onDeal">
          {title}
        </Text>
        <Text variant="subheading" level={0} color="onDeal">
          {zoneName ? `${starts} (${zoneName})` : starts}
        </Text>
      </DealSurface>
      <Stack style={styles.part}>
        <Text>{t('comingSoonHint')}</Text>
        <Row wrap>
          <WaysOn grow shop={deal.shop} />
        </Row>
      </Stack>
    </Card>
  );
}

export function DealScreen({ route }) {
  const { t } = useTranslation('deals');
  const { query, hasEnded } = useDeal(route.params.dealId);
  const deal = query.data;
  const shopQuery = useShop(deal?.shop.slug);
  const titleOf = useTitleOf();

  const isLive = deal?.phase !== 'scheduled' && !hasEnded;
  const awaited = (isLive ? [query, shopQuery] : [query]).find((each) => !hasContent(each));
  if (awaited) return <PlaceholderScreen query={awaited} />;
  const shop = shopQuery.data ?? deal.shop;
  const title = titleOf(deal);
  const bar = (
    <ShopBar shop={shop} shared={{ title, path: dealPath(deal), label: t('shareDeal') }} />
  );
  return (
    <ShopTheme shop={shop}>
      {hasEnded ? (
        <Screen title={shop.name}>
          <EndedDeal deal={deal} title={title} />
        </Screen>
      ) : (
        <Screen title={title} header={bar} width={isLive ? 'wide' : 'regular'} scroll={!isLive}>
          {isLive ? (
            <DealCatalog deal={deal} shop={shop} />
          ) : (
            <AnnouncedDeal deal={deal} title={title} />
          )}
        </Screen>
      )}
    </ShopTheme>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { marginTop: space.lg },
  part: { gap: space.md, padding: space.xl },
}));
