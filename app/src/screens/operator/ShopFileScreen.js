import { isWithheld } from '@lukluk/domain/businesses/schemas';
import { dotted } from '@lukluk/domain/catalog/wording';
import { findProducts } from '@lukluk/domain/operator/endpoints';
import { useTranslation } from 'react-i18next';
import {
  Card,
  hasContent,
  Notice,
  PlaceholderScreen,
  Row,
  Screen,
  Section,
  Text,
} from '../../components/kit';
import { useShopFile } from '../../services/operator';
import { ProductCard, SuspendUser } from './cards';
import { OperatorList } from './OperatorList';
import { personText, ShopIdentity, ShopLink, useDateText, ViewLink } from './parts';
import { Pictures } from './Pictures';
import { ShopActs } from './ShopActs';

function Summary({ shop }) {
  const { t } = useTranslation('operator');
  const dateText = useDateText();
  const { resembles, deletedAt, deletedBy, counts, owners, namesakes, pictureUrls } = shop;
  return (
    <>
      {resembles && <Notice tone="warning" message={t('shop.resembles', { resembles })} />}
      {deletedAt && (
        <Notice
          tone="neutral"
          title={t('shop.deleted', { date: dateText(deletedAt) })}
          message={deletedBy && personText(deletedBy)}
        />
      )}
      <Card>
        <Row>
          <ShopIdentity shop={shop} />
        </Row>
        <Row>
          <Text variant="small" grow>
            {dotted(...Object.entries(counts).map(([name, count]) => t(`shop.${name}`, { count })))}
          </Text>
          {!deletedAt && !isWithheld(shop) && (
            <ViewLink to={{ screen: 'Shop', params: { slug: shop.slug } }} />
          )}
        </Row>
        <ShopActs shop={shop} />
      </Card>
      {namesakes.length > 0 && (
        <Section title={t('shop.namesakes')}>
          {namesakes.map((other) => (
            <ShopLink key={other.id} shop={other} />
          ))}
        </Section>
      )}
      {owners.length > 0 && (
        <Section title={t('shop.owners', { count: owners.length })}>
          {owners.map((owner) => (
            <Card key={owner.id} gap="sm">
              <Text selectable>{personText(owner)}</Text>
              <Row>
                <SuspendUser user={owner} />
              </Row>
            </Card>
          ))}
        </Section>
      )}
      {pictureUrls.length > 0 && (
        <Section title={t('shop.pictures')} hint={t('shop.picturesHint')}>
          <Pictures urls={pictureUrls} />
        </Section>
      )}
      <Text variant="heading">{t('lists.products.title')}</Text>
    </>
  );
}

export function ShopFileScreen({ route }) {
  const { shopId } = route.params;
  const query = useShopFile(shopId);
  if (!hasContent(query)) return <PlaceholderScreen query={query} />;
  return (
    <Screen title={query.data.name} scroll={false} onRefresh={query.refetch}>
      <OperatorList
        name="products"
        endpoint={findProducts}
        params={{ shopId }}
        card={ProductCard}
        icon="cube-outline"
        states={['hidden']}
        header={<Summary shop={query.data} />}
      />
    </Screen>
  );
}
