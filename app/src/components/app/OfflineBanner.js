import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, makeStyles, Row, Text, useTheme } from '../kit';

export function OfflineBanner() {
  const { t } = useTranslation();
  const { space } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Row role="alert" justify="center" style={[styles.banner, { paddingTop: top + space.sm }]}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="label" color="warning">
        {t('offline.title')}
      </Text>
      <Text variant="small" color="warning" style={styles.detail}>
        {t('offline.banner')}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  banner: { padding: space.sm, backgroundColor: colors.warningSoft },
  detail: { flexShrink: 1 },
}));
