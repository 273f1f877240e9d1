import { HUES, nearestHue, SHADES, swatchOf } from '@lukluk/domain/branding/swatches';
import { readColor } from '@lukluk/domain/businesses/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TOUCH_SIZE } from '../../theme/tokens';
import { TextField, useFormField } from '../form';
import { Icon, makeStyles, Stack, Text, Touchable } from '../kit';
import { Swatches } from './Swatches';

function Palette({ color, onChange }) {
  const { t } = useTranslation('appearance');
  const hue = nearestHue(color);
  const hues = HUES.map((value) => ({
    value,
    label: t(`color.hues.${value}`),
    color: swatchOf(value),
  }));
  const shades = SHADES.map((shade) => {
    const value = swatchOf(hue, shade);
    return { value, label: t(`color.shades.${shade}`), color: value };
  });
  return (
    <>
      <Swatches
        label={t('color.hue')}
        options={hues}
        value={hue}
        onChange={(chosen) => onChange(swatchOf(chosen))}
      />
      <Swatches label={t('color.shade')} options={shades} value={color} onChange={onChange} />
    </>
  );
}

/** A form's colour: typed by those who know their brand's code, and picked by everyone else. */
export function ColorField({ name, label, hint }) {
  const { t } = useTranslation('appearance');
  const styles = useStyles();
  const { value, onChange } = useFormField(name);
  const [isPicking, setPicking] = useState(false);
  const color = readColor(value);
  const show = (typed) =>
    typed && (
      <Stack gap="xxs">
        <View style={[styles.sample, { backgroundColor: readColor(typed) }]} />
        <Text variant="small">{typed}</Text>
      </Stack>
    );
  const opener = (
    <Touchable
      label={t('color.pick', { label })}
      aria-expanded={isPicking}
      onPress={() => setPicking(!isPicking)}
      style={styles.opener}
    >
      <View style={[styles.sample, { backgroundColor: color }]} />
      <Icon name={isPicking ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
    </Touchable>
  );
  return (
    <Stack>
      <TextField
        name={name}
        label={label}
        hint={hint}
        show={show}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={opener}
      />
      {isPicking && <Palette color={color} onChange={onChange} />}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  opener: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  sample: {
    width: 56,
    height: 30,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sm,
  },
}));
