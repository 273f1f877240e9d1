import { withRead } from '@lukluk/domain/lists/listEdits';
import { MAX_LIST_TEXT_LENGTH, readItem, readList } from '@lukluk/domain/lists/readList';
import { MAX_REQUEST_LINES } from '@lukluk/domain/quotes/limits';
import { getStringAsync } from 'expo-clipboard';
import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import {
  Button,
  Icon,
  IconButton,
  makeStyles,
  Row,
  Stack,
  Text,
  useTheme,
} from '../../../../components/kit';
import { useControlStyles } from '../../../../components/kit/Field';

/** One line that was typed is an item, whatever it looks like. */
function read(text) {
  const found = readList(text);
  const isTyped = found.items.length === 0 && found.skipped.length === 1;
  return isTyped ? { items: [readItem(text)] } : found;
}

/** The box holds its own text, so that a key press draws nothing else of a long list. */
export const AddItems = memo(function AddItems({ count, onChange, onAdded }) {
  const { t } = useTranslation('lists');
  const { colors } = useTheme();
  const control = useControlStyles();
  const styles = useStyles();
  const input = useRef(null);
  const [typed, setTyped] = useState('');
  const [isFocused, setFocused] = useState(false);
  const [outcome, setOutcome] = useState(null);

  /** Returns whether the list had room. */
  function add(text) {
    const found = text.length <= MAX_LIST_TEXT_LENGTH && read(text);
    if (!found || count + found.items.length > MAX_REQUEST_LINES) {
      setOutcome({ color: 'danger', text: t('add.tooMany', { max: MAX_REQUEST_LINES }) });
      return false;
    }
    onAdded();
    onChange((list) => withRead(list, found));
    setOutcome({ text: t('add.added', { count: found.items.length, ...found.items[0] }) });
    return true;
  }

  const addTyped = (text) => setTyped(!text.trim() || add(text) ? '' : typed);

  // The box takes several lines so that a paste keeps its breaks. A break on its own is Enter.
  function follow(text) {
    if (!text.includes('\n')) setTyped(text);
    else addTyped(text.replace('\n', '') === typed ? typed : text);
  }

  async function paste() {
    const text = await getStringAsync().catch(() => '');
    if (text.trim()) return add(text);
    // Many browsers let no page read the clipboard.
    setOutcome({ text: t('add.pasteByHand') });
    input.current.focus();
  }

  const keepTyped = useEffectEvent(() => count > 0 && addTyped(typed));
  useEffect(() => () => keepTyped(), []);

  return (
    <Stack gap="xs">
      <Row>
        <View style={[control.box, styles.box, isFocused && control.focused]}>
          <Icon name="add" color="muted" />
          <TextInput
            ref={input}
            multiline
            rows={1}
            aria-label={t('add.label')}
            placeholder={t('add.label')}
            placeholderTextColor={colors.muted}
            autoCapitalize="none"
            value={typed}
            onChangeText={follow}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[control.text, styles.text]}
          />
          {typed ? (
            <IconButton
              icon="return-down-back"
              color="brandText"
              label={t('add.action')}
              onPress={() => addTyped(typed)}
            />
          ) : null}
        </View>
        <Button variant="soft" icon="clipboard-outline" label={t('add.paste')} onPress={paste} />
      </Row>
      {outcome && (
        <Text role="status" variant="small" color={outcome.color ?? 'muted'}>
          {outcome.text}
        </Text>
      )}
    </Stack>
  );
});

const useStyles = makeStyles(({ space }) => ({
  box: { flex: 1, paddingRight: space.xxs },
  text: { alignSelf: 'center', paddingVertical: space.md },
}));
