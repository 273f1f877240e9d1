import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { currentPageState } from '../../platform/ariaStates';
import { TOUCH_SIZE } from '../../theme/tokens';
import { Icon, Row, Text, Touchable } from '../kit';
import { useNameOf } from './hooks';

/** The way down from all products to a category. `onChoose` gets a step's id, or none for the top. */
export function Breadcrumb({ trail, currentId, onChoose }) {
  const { t } = useTranslation('storefront');
  const nameOf = useNameOf();
  const steps = [
    { name: t('categories.allProducts') },
    ...trail.map((it) => ({ ...it, name: nameOf(it) })),
  ];
  return (
    <Row role="navigation" aria-label={t('categories.trail')} gap="none" wrap>
      {steps.map(({ id, name }, index) => {
        const isCurrent = index > 0 && id === currentId;
        return (
          <Fragment key={index}>
            {index > 0 && (
              <Icon name="chevron-forward" size={14} color="muted" style={styles.gap} />
            )}
            <Touchable
              {...currentPageState(isCurrent)}
              setsParams={{ category: id }}
              onPress={() => onChoose(id)}
              style={styles.step}
            >
              <Text variant="label" color={isCurrent ? 'ink' : 'brandText'} numberOfLines={1}>
                {name}
              </Text>
            </Touchable>
          </Fragment>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { minHeight: TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  gap: { marginHorizontal: 6 },
});
