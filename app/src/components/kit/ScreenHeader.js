import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenContext } from '../../context/ScreenContext';
import { makeStyles } from '../../context/ThemeContext';
import { useOnline } from '../../services/connection';
import { IconButton } from './IconButton';
import { Content, Row, Stack, useLayout } from './layout';
import { Footnote, Text } from './Text';
import { useRefresh } from './useRefresh';

export function BackButton(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('actions.back')}
      onPress={() => navigation.goBack()}
      {...props}
    />
  );
}

/** The web has no pull gesture. */
export function RefreshButton({ onRefresh }) {
  const { t } = useTranslation();
  const { isRefreshing, refresh } = useRefresh(onRefresh);
  return (
    <IconButton
      icon="refresh"
      label={t('actions.refresh')}
      busy={isRefreshing}
      disabled={!useOnline()}
      onPress={refresh}
    />
  );
}

export function ScreenHeader({ title, subtitle, actions, onRefresh }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { isWide } = useLayout();
  const { isTab, eyebrow } = useContext(ScreenContext);
  return (
    <Content style={{ paddingTop: top }}>
      <Row gap="xs" style={[styles.bar, isWide && styles.wideBar]}>
        {!isTab && <BackButton style={styles.back} />}
        <Stack gap="none" grow>
          {eyebrow}
          {title ? (
            <Text variant={isTab || isWide ? 'title' : 'heading'} level={1} numberOfLines={2}>
              {title}
            </Text>
          ) : null}
          {subtitle ? <Footnote numberOfLines={2}>{subtitle}</Footnote> : null}
        </Stack>
        {onRefresh && Platform.OS === 'web' && <RefreshButton onRefresh={onRefresh} />}
        {actions ? <Row>{actions}</Row> : null}
      </Row>
    </Content>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: { minHeight: 64, paddingTop: space.md, paddingBottom: space.sm },
  wideBar: { paddingTop: space.xl },
  back: { marginLeft: -space.md },
}));
