import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../context/ThemeContext';
import { FullWindow } from './FullWindow';
import { IconButton } from './IconButton';
import { Row, Stack, useLayout } from './layout';
import { Text } from './Text';

function Panel({ title, onClose, footer, scroll = true, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.window, isWide && styles.centred, { paddingTop: top }]}
    >
      <View
        style={[styles.panel, isWide ? styles.dialog : [styles.sheet, { paddingBottom: bottom }]]}
      >
        <Row align="flex-start" style={styles.header}>
          <Text variant="heading" grow style={styles.title}>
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
  );
}

/** The panel under sheets and confirmations: at the foot of a phone, centred in a wide window. */
export function Overlay({ above, ...panel }) {
  return (
    <FullWindow transparent title={panel.title} onClose={panel.onClose}>
      <Panel {...panel} />
      {above}
    </FullWindow>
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
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  dialog: { borderRadius: radius.lg, borderWidth: 1, borderColor: colors.line },
  header: {
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  // Its first line is level with the Close button.
  title: { paddingVertical: 10 },
  body: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  shrinking: { flexShrink: 1 },
  footer: { padding: space.lg, paddingTop: space.xs },
}));
