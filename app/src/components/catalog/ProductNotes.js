import { stockNote } from '@lukluk/domain/catalog/wording';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../stores/preferences';
import { TONES } from '../../theme/tones';
import { Footnote, Text } from '../kit';

/** "box of 25 · Only 3 left", from a Label. Plenty in stock goes without saying. */
export function ProductNotes({ label: { detail, stock }, price }) {
  const note = stockNote(useLanguage(), stock, price);
  if (!detail && !note) return null;
  return (
    <Footnote numberOfLines={3} style={styles.notes}>
      {detail && note ? `${detail} · ` : detail}
      {note && (
        <Text
          variant={stock === null && !price.whileStocksLast ? 'small' : 'caption'}
          color={stock === 0 ? 'ink' : TONES[note.tone].text}
        >
          {note.label}
        </Text>
      )}
    </Footnote>
  );
}

const styles = StyleSheet.create({ notes: { maxWidth: '100%' } });
