import { useTranslation } from 'react-i18next';
import { Hero } from '../../../components/accounts/Hero';
import { Icon, ListGroup, ListRow, Row, Stack, Text, Touchable } from '../../../components/kit';

export function NewQuotesCard({ businessId, count }) {
  const { t } = useTranslation('businesses');
  const title = t('dashboard.newQuotes', { count });
  const to = { screen: 'Inbox', params: { businessId } };
  if (count === 0) {
    return (
      <ListGroup>
        <ListRow icon="receipt-outline" title={title} subtitle={t('dashboard.upToDate')} to={to} />
      </ListGroup>
    );
  }
  return (
    <Touchable to={to}>
      <Hero>
        <Row gap="md">
          <Icon name="receipt" size={30} color="onBrand" />
          <Stack gap="xxs" grow>
            <Text variant="price" color="onBrand">
              {title}
            </Text>
            <Text color="onBrand">{t('dashboard.waiting')}</Text>
          </Stack>
          <Icon name="chevron-forward" color="onBrand" />
        </Row>
      </Hero>
    </Touchable>
  );
}
