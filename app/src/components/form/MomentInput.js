import { formatShopTime, fromShopTime, inShopTime } from '@lukluk/domain/time/shopTime';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, PickerButton, Sheet, Stack, useTheme } from '../kit';

// The value is a wall clock with no zone, so the picker may as well show it in the device's.
const DEVICE_ZONE = 'system';
const WRITTEN = { date: 'yyyy-MM-dd', time: 'HH:mm' };

const toDate = (text) => (text ? fromShopTime(text, DEVICE_ZONE).toJSDate() : undefined);

const toText = (date, mode) =>
  inShopTime(date, DEVICE_ZONE).toFormat(WRITTEN[mode], { numberingSystem: 'latn' });

function IosPicker({ title, picker, onPick, onClose }) {
  const { t, i18n } = useTranslation();
  const { colors, scheme } = useTheme();
  const [date, setDate] = useState(picker.value);

  function finish() {
    onClose();
    onPick(date);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('actions.done')} onPress={finish} />}
    >
      <Stack align="center">
        <DateTimePicker
          {...picker}
          value={date}
          display={picker.mode === 'date' ? 'inline' : 'spinner'}
          locale={i18n.language === 'fr' ? 'fr-FR' : 'en-GB'}
          accentColor={colors.brandText}
          themeVariant={scheme}
          onValueChange={(event, picked) => setDate(picked)}
        />
      </Stack>
    </Sheet>
  );
}

/** The platform's picker of a date ("2027-01-11") or a time ("08:30"), by `mode`. */
export function MomentInput({ mode, value, min, max, onChange, ...field }) {
  const { t, i18n } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const pick = (date) => onChange(toText(date, mode));
  const picker = {
    mode,
    value: toDate(value || min) ?? new Date(),
    minimumDate: toDate(min),
    maximumDate: toDate(max),
  };

  function open() {
    if (Platform.OS === 'ios') return setOpen(true);
    const onValueChange = (event, date) => pick(date);
    DateTimePickerAndroid.open({ ...picker, is24Hour: true, onValueChange });
  }

  return (
    <>
      <PickerButton
        text={value ? formatShopTime(fromShopTime(value, DEVICE_ZONE), mode, i18n.language) : null}
        placeholder={t('actions.choose')}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={open}
        {...field}
      />
      {isOpen && (
        <IosPicker
          title={field.label}
          picker={picker}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
