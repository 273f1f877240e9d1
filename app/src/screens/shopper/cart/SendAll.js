import { reviewGroup } from '@lukluk/domain/cart/review';
import { sumOf } from '@lukluk/domain/money/amounts';
import { formatVatu } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Footnote, Row, Text } from '../../../components/kit';

/** The footer of a cart with several shops. Other props go to its button. */
export function SendAll({ groups, now, ...props }) {
  const { t } = useTranslation('quotes');
  const totals = groups.map((group) => reviewGroup(group, now).totals);
  const totalVt = sumOf(totals.map((ofShop) => ofShop.totalVt));
  const unpricedCount = sumOf(totals.map((ofShop) => ofShop.unpricedCount));
  return (
    <Row gap="lg" justify="space-between">
      <View accessible>
        <Footnote>{t('cart.allShops')}</Footnote>
        <Text variant="price">{formatVatu(totalVt)}</Text>
        {unpricedCount > 0 && <Footnote>{t('cart.leftOut', { count: unpricedCount })}</Footnote>}
      </View>
      <Button
        needsNetwork
        label={t('cart.requestAll', { count: groups.length })}
        style={styles.button}
        {...props}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, maxWidth: 340 } });
