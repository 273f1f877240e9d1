import { makeStyles } from '../../context/ThemeContext';
import { IconTile } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';

/** Says why there is nothing here. Its children are the buttons that lead on. */
export function EmptyState({ icon, tone, title, message, children }) {
  const styles = useStyles();
  return (
    <Stack gap="lg" align="center" style={styles.state}>
      <IconTile name={icon} tone={tone} size={72} />
      <Stack gap="xs" style={styles.fullWidth}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {children ? (
        <Row wrap justify="center" style={styles.fullWidth}>
          {children}
        </Row>
      ) : null}
    </Stack>
  );
}

const useStyles = makeStyles(({ space }) => ({
  state: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: 40,
  },
  fullWidth: { alignSelf: 'stretch' },
}));
