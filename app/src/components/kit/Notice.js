import { useTranslation } from 'react-i18next';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { useOnline } from '../../services/connection';
import { TONES } from '../../theme/tones';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Footnote, Text } from './Text';

const ICONS = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
  dealSoft: 'pricetag',
};

/** A message in place. Its children are the buttons that act on it. */
export function Notice({ tone = 'info', icon = ICONS[tone], title, message, children, style }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { ground, text } = TONES[tone];
  return (
    <Stack
      role={tone === 'danger' ? 'alert' : 'status'}
      gap="sm"
      style={[styles.notice, { backgroundColor: colors[ground] }, style]}
    >
      <Row align="flex-start">
        <Icon name={icon} size={19} color={text} />
        <Stack gap="xxs" grow>
          <Text variant="label" color={text}>
            {title ?? message}
          </Text>
          {title && message ? (
            <Text variant="small" color={text}>
              {message}
            </Text>
          ) : null}
        </Stack>
      </Row>
      {children ? <Row wrap>{children}</Row> : null}
    </Stack>
  );
}

/** Says why the buttons beside it are disabled. Online, it draws nothing. */
export function OfflineReason() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return <Footnote align="center">{t('offline.reason')}</Footnote>;
}

const useStyles = makeStyles(({ radius, space }) => ({
  notice: { padding: space.md, borderRadius: radius.md },
}));
