import { ScrollView } from 'react-native';
import { Card, makeStyles, Stack } from '../../../../components/kit';
import { scrollingUnder } from '../../../../platform/longRows';
import { HEAD_HEIGHT } from './columns';

/** The frame of the open request: a body that scrolls, between a header and a footer that stay. */
export function Pane({ header, footer, children }) {
  const styles = useStyles();
  return (
    <Stack gap="sm" grow style={styles.pane}>
      {header}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={scrollingUnder(HEAD_HEIGHT)}
        contentContainerStyle={styles.body}
      >
        {children}
      </ScrollView>
      {footer ? <Card style={styles.footer}>{footer}</Card> : null}
    </Stack>
  );
}

const useStyles = makeStyles(({ space }) => ({
  pane: { paddingTop: space.md, paddingBottom: space.sm },
  body: { gap: space.md },
  footer: { padding: space.sm },
}));
