import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card, ProgressBar, Row, Text, useTheme } from '../../../components/kit';

/** `afterwards` says what the server does once the whole file has arrived. */
export function SendingProgress({ progress, afterwards }) {
  const { t } = useTranslation('imports');
  const { colors } = useTheme();
  const label = progress < 1 ? t('sending.uploading') : afterwards;
  return (
    <Card>
      <Row role="status">
        <ActivityIndicator aria-hidden color={colors.brandText} />
        <Text variant="label" grow>
          {label}
        </Text>
      </Row>
      <ProgressBar label={label} value={progress} />
    </Card>
  );
}
