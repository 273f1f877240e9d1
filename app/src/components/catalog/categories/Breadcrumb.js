import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { currentPageState } from '../../../platform/ariaStates';
import { TOUCH_SIZE } from '../../../theme/tokens';
import { Icon, Row, Text, Touchable } from '../../kit';

/** The way down to what is listed, of `{ id, name }`. `onChoose` gets an id, or none for the top. */
export function Breadcrumb({ trail, onChoose }) {
  const { t } = useTranslation('storefront');
  const above = [{ name: t('categories.allProducts') }, ...trail.slice(0, -1)];
  return (
    <Row role="navigation" aria-label={t('categories.trail')} gap="none" wrap style={styles.trail}>
      {above.map(({ id, name }) => (
        <Fragment key={id ?? 'top'}>
          <Touchable
            setsParams={{ category: id, featured: undefined }}
            onPress={() => onChoose(id)}
            style={styles.step}
          >
            <Text variant="label" color="brandText" numberOfLines={1}>
              {name}
            </Text>
          </Touchable>
          <Icon name="chevron-forward" size={14} color="muted" style={styles.gap} />
        </Fragment>
      ))}
      <View {...currentPageState(true)} style={styles.step}>
        <Text variant="label" numberOfLines={1}>
          {trail.at(-1).name}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  trail: { marginTop: -4 },
  step: { minHeight: TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  gap: { marginHorizontal: 6 },
});
