import { detailRemarks } from '@lukluk/domain/quotes/wording';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../stores/preferences';
import { Badge, Row, Text } from '../kit';

const BADGES = { readyInDays: { tone: 'warning', icon: 'time-outline' } };

/** What the shop says of a quoted line, with any other `badges` that the line has. */
export function LineDetails({ line, badges = [] }) {
  const remarks = detailRemarks(useLanguage(), line);
  const written = remarks.filter(({ name }) => !BADGES[name]);
  const marks = badges.concat(
    remarks.flatMap(({ name, text }) => (BADGES[name] ? { ...BADGES[name], label: text } : [])),
  );
  return (
    <>
      {written.map(({ name, text }) => (
        <Text key={name} variant="small" style={styles.written}>
          {text}
        </Text>
      ))}
      {marks.length > 0 && (
        <Row wrap gap="xs" style={styles.marks}>
          {marks.map((mark) => (
            <Badge key={mark.label} {...mark} />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ written: { fontStyle: 'italic' }, marks: { marginTop: 4 } });
