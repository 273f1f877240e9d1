import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text } from '../kit';

/** A shop's name, and its mark if the operator has verified it. Other props go to the text. */
export function MarkedName({ shop, grow, ...text }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" grow={grow}>
      <Text style={styles.name} {...text}>
        {shop.name}
      </Text>
      {shop.verified && (
        <View accessible role="img" aria-label={t('trust.verified')}>
          <Icon name="checkmark-circle" size={18} color={text.color ?? 'brandText'} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
