import { StyleSheet } from 'react-native';
import { Stack, useLayout } from '../kit';

/** In a wide window `aside` stands to the right of the children, and on a phone under them. */
export function Panes({ aside, children }) {
  const { isWide } = useLayout();
  return (
    <Stack gap={isWide ? 'xl' : 'lg'} style={isWide && styles.sideBySide}>
      <Stack gap="lg" grow={isWide}>
        {children}
      </Stack>
      <Stack gap="lg" style={isWide && styles.aside}>
        {aside}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' }, aside: { width: '40%' } });
