import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { Chip } from './Chip';
import { RadioOption } from './choices';
import { PickerButton } from './PickerButton';
import { Sheet } from './Sheet';

// On the web, a list whose sheet is opened from within another list would not scroll by itself.
const renderScrollView = (props) => <ScrollView {...props} />;

/** A sheet that closes once one of `options` (as in RadioGroup) is chosen. */
export function OptionSheet({ title, options, value, onChange, onClose, header, ...sheet }) {
  const styles = useStyles();
  const choose = (option) => () => {
    onClose();
    onChange(option.value);
  };
  return (
    <Sheet title={title} scroll={false} onClose={onClose} {...sheet}>
      {header}
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={options}
        initialNumToRender={20}
        renderScrollComponent={renderScrollView}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.options}
        renderItem={({ item }) => (
          <RadioOption option={item} isChosen={item.value === value} onPress={choose(item)} />
        )}
      />
    </Sheet>
  );
}

function useOptionSheet({ label, options, value, onChange }) {
  const [isOpen, setOpen] = useState(false);
  const choice = { title: label, options, value, onChange };
  return {
    chosenLabel: options.find((option) => option.value === value)?.label,
    open: () => setOpen(true),
    sheet: <OptionSheet visible={isOpen} onClose={() => setOpen(false)} {...choice} />,
  };
}

export function Select({ options, value, onChange, ...field }) {
  const { t } = useTranslation();
  const { chosenLabel, open, sheet } = useOptionSheet({ ...field, options, value, onChange });
  return (
    <>
      <PickerButton
        text={chosenLabel}
        placeholder={t('actions.choose')}
        icon="chevron-down"
        onPress={open}
        {...field}
      />
      {sheet}
    </>
  );
}

/** A select in the shape of a chip, for filters and sorting. */
export function SelectChip({ label, options, value, onChange, ...chip }) {
  const { chosenLabel, open, sheet } = useOptionSheet({ label, options, value, onChange });
  return (
    <>
      <Chip
        label={chosenLabel ?? label}
        aria-label={chosenLabel ? `${label}: ${chosenLabel}` : label}
        trailingIcon="chevron-down"
        onPress={open}
        {...chip}
      />
      {sheet}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  options: { gap: space.sm },
}));
