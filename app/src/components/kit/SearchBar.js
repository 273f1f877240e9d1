import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { useControlStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const PAUSE_MS = 300;
const LONGEST_SEARCH = 100;

/** Keeps what is being typed, and reports it after a pause. A `value` set elsewhere replaces it. */
function useSearchText(value, onSearch) {
  const [text, setText] = useState(value);
  const [known, setKnown] = useState({ value, reported: value });
  const [afterPause] = useState(() => debounce((report) => report(), PAUSE_MS));
  useEffect(() => afterPause.cancel, [afterPause]);

  if (value !== known.value) {
    if (value !== known.reported) setText(value);
    setKnown({ value, reported: value });
  }

  function type(typed) {
    setText(typed);
    afterPause(() => {
      setKnown((last) => ({ ...last, reported: typed.trim() }));
      onSearch(typed.trim());
    });
  }
  return { text, type, searchNow: afterPause.flush };
}

export function SearchBar({ value = '', onSearch, placeholder, style, ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const control = useControlStyles();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const { text, type, searchNow } = useSearchText(value, onSearch);

  function clear() {
    type('');
    searchNow();
  }

  return (
    <View style={[control.box, styles.bar, isFocused && control.focused, style]}>
      <Icon name="search-outline" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        value={text}
        maxLength={LONGEST_SEARCH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={type}
        onSubmitEditing={searchNow}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={control.text}
        {...props}
      />
      {text !== '' && (
        <IconButton icon="close-circle" color="muted" label={t('clearSearch')} onPress={clear} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: { paddingRight: space.xxs, borderColor: colors.line },
}));
