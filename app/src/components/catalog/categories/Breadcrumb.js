import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { currentPageState } from '../../../platform/ariaStates';
import { TOUCH_SIZE } from '../../../theme/tokens';
import { Icon, SideScroll, Text, Touchable } from '../../kit';
import { useChosenInView } from './useChosenInView';

/**
 * The way down from the shop's front, of `{ id, name }`, on one line. Its last step is no link if it
 * `isListed`. `onChoose` gets an id, or none for the top.
 */
export function Breadcrumb({ trail, isListed, onChoose }) {
  const { t } = useTranslation('storefront');
  const last = trail.at(-1);
  const { choices, chosen } = useChosenInView(last?.id);
  const steps = [{ name: t('categories.allProducts') }, ...trail];
  return (
    <SideScroll
      role="navigation"
      aria-label={t('categories.trail')}
      gap="xs"
      style={styles.trail}
      {...choices}
    >
      {steps.map((step, depth) => {
        const isCurrent = isListed && step === last;
        const Step = isCurrent ? View : Touchable;
        const link = {
          setsParams: { category: step.id, featured: undefined },
          onPress: () => onChoose(step.id),
        };
        return (
          <Fragment key={depth}>
            {depth > 0 && (
              <Icon name="chevron-forward" size={14} color="muted" style={styles.arrow} />
            )}
            <Step
              {...(isCurrent ? currentPageState(true) : link)}
              {...(step === last && chosen)}
              style={styles.step}
            >
              <Text variant="label" color={isCurrent ? 'ink' : 'brandText'}>
                {step.name}
              </Text>
            </Step>
          </Fragment>
        );
      })}
    </SideScroll>
  );
}

const styles = StyleSheet.create({
  trail: { marginTop: -8 },
  step: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  arrow: { alignSelf: 'center' },
});
