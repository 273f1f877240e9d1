// For forms and settings in a <Screen width="wide">.
import { StyleSheet } from 'react-native';
import { Stack, useLayout } from './layout';

/** Its <Column>s stand side by side in a wide window, and one under the other on a phone. */
export function Columns({ gap = 'lg', ...props }) {
  const { isWide } = useLayout();
  return <Stack gap={isWide ? 'xl' : gap} style={isWide && styles.sideBySide} {...props} />;
}

/** `share` is its part of the width. */
export function Column({ share = 1, gap = 'lg', ...props }) {
  return <Stack gap={gap} style={useLayout().isWide && { flex: share }} {...props} />;
}

/** A footer's buttons and messages, which keep to the right of a wide window. */
export function FooterActions(props) {
  return <Stack gap="sm" style={useLayout().isWide && styles.atRight} {...props} />;
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  atRight: { alignSelf: 'flex-end', width: 420 },
});
