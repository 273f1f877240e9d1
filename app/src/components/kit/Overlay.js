import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { makeStyles } from '../../context/ThemeContext';
import { IconButton } from './IconButton';
import { Row, Stack, useLayout } from './layout';
import { Text } from './Text';

// A modal covers the whole window, whatever insets are left where it is declared.
const HOME_BAR = initialWindowMetrics?.insets.bottom ?? 0;

/** The panel under sheets and confirmations: at the foot of a phone, centred in a wide window. */
export function Overlay({ title, onClose, footer, scroll = true, above, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useLayout();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.window, isWide && styles.centred]}>
        <View style={[styles.panel, isWide ? styles.dialog : styles.sheet]}>
          <Row style={styles.header}>
            <Text variant="heading" grow>
              {title}
            </Text>
            <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
          </Row>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.body, styles.shrinking]}>{children}</View>
          )}
          {footer && (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      </KeyboardAvoidingView>
      {above}
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  window: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  centred: { justifyContent: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim, cursor: 'auto' },
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: 520,
    maxHeight: '88%',
    backgroundColor: colors.card,
  },
  sheet: {
    paddingBottom: HOME_BAR,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  dialog: { borderRadius: radius.lg },
  header: { paddingTop: space.md, paddingLeft: space.lg, paddingRight: space.sm },
  body: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  shrinking: { flexShrink: 1 },
  footer: { padding: space.lg, paddingTop: space.xs },
}));
