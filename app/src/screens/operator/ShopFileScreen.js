import { formatPhone } from '@lukluk/domain/accounts/contact';
import { isWithheld } from '@lukluk/domain/businesses/schemas';
import { dotted } from '@lukluk/domain/catalog/wording';
import { findProducts } from '@lukluk/domain/operator/endpoints';
import { useTranslation } from 'react-i18next';
import {
  Card,
  hasContent,
  Notice,
  QueryPlaceholder,
  Screen,
  Section,
  Text,
} from '../../components/kit';
import { useShopFile } from '../../services/operator';
import { ProductCard, WithheldProductCard } from './cards';
import { OperatorList } from './OperatorList';
import { Detail, personText, ShopBadges, ShopChips, useDateText } from './parts';
import { Pictures } from './Pictures';
import { ShopActs } from './ShopActs';

function Summary({ shop }) {
  const { t } = useTranslation('operator');
  const dateText = useDateText();
  const { resembles, deletedAt, deletedBy, namesakes, pictureUrls } = shop;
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
      <Card gap="sm">
        <ShopBadges shop={shop} />
        <Detail>
          {dotted(
            shop.town,
            formatPhone(shop.phone),
            t('since', { date: dateText(shop.createdAt) }),
          )}
        </Detail>
        {shop.owners.map((owner) => (
          <Text key={owner.id} selectable>
            {t('shop.owner', { owner: personText(owner) })}
          </Text>
        ))}
        <ShopActs shop={shop} />
      </Card>
      {namesakes.length > 0 && (
        <Section title={t('shop.namesakes')}>
          <ShopChips shops={namesakes} />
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
  if (!hasContent(query)) {
    return (
      <Screen>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  return (
    <Screen title={query.data.name} scroll={false} onRefresh={query.refetch}>
      <OperatorList
        name="products"
        endpoint={findProducts}
        params={{ shopId }}
        card={isWithheld(query.data) ? WithheldProductCard : ProductCard}
        icon="cube-outline"
        states={['hidden']}
        header={<Summary shop={query.data} />}
      />
    </Screen>
  );
}
