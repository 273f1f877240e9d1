import { dotted, hoursLines } from '@lukluk/domain/catalog/wording';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../stores/preferences';
import { TOUCH_SIZE } from '../../theme/tokens';
import { Icon, Sheet, Text, Touchable, useLayout } from '../kit';
import { useOpeningStatus } from './hooks';
import { OpenBadge } from './OpenBadge';
import { ShopDetails } from './ShopDetails';

const Line = ({ badge, text, isLast }) => (
  <View style={styles.line}>
    {badge}
    <Text variant="small" color="onBrand" style={styles.text}>
      {text}
    </Text>
    {isLast && <Icon name="chevron-down" size={14} color="onBrand" />}
  </View>
);

/** A header's live status and today's hours. It opens the week's hours and the shop's details. */
export function ShopHours({ shop }) {
  const { t } = useTranslation('storefront');
  const status = useOpeningStatus(shop);
  const language = useLanguage();
  const { isWide } = useLayout();
  const [isOpen, setOpen] = useState(false);
  const lines = hoursLines(language, status);
  const [first, second] = isWide ? [dotted(...lines)] : lines;
  return (
    <>
      <Touchable
        aria-haspopup="dialog"
        accessibilityHint={t('shop.about')}
        onPress={() => setOpen(true)}
        style={styles.hours}
      >
        <Line badge={<OpenBadge status={status} />} text={first} isLast={!second} />
        {second && <Line text={second} isLast />}
      </Touchable>
      <Sheet visible={isOpen} title={shop.name} onClose={() => setOpen(false)}>
        <ShopDetails shop={shop} status={status} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  hours: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    // A thumb's room, which takes little of the header's.
    marginTop: -8,
    marginBottom: -11,
    paddingVertical: 10,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1 },
});
