import { PRESETS } from '@lukluk/domain/branding/swatches';
import { businessFields } from '@lukluk/domain/businesses/schemas';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { ColorField } from '../../../components/businesses/ColorField';
import { Swatches } from '../../../components/businesses/Swatches';
import { RadioField, TextField } from '../../../components/form';
import { Card, Toggle } from '../../../components/kit';
import { PictureField } from '../../../components/media/PictureField';

const FIRST_ACCENT = PRESETS.ocean.accentColor;

function Presets() {
  const { t } = useTranslation('appearance');
  const { values, setValues } = useFormikContext();
  const options = Object.entries(PRESETS).map(([value, { themeColor, accentColor }]) => ({
    value,
    label: t(`presets.${value}`),
    color: themeColor,
    secondColor: accentColor,
  }));
  const chosen = options.find(
    ({ color, secondColor }) => color === values.themeColor && secondColor === values.accentColor,
  );
  return (
    <Swatches
      showNames
      label={t('presets.label')}
      options={options}
      value={chosen?.value}
      onChange={(name) => setValues({ ...values, ...PRESETS[name] })}
    />
  );
}

export function ColorFields() {
  const { t } = useTranslation('appearance');
  const { values, initialValues, setFieldValue } = useFormikContext();
  const hasAccent = values.accentColor !== null;
  const switchAccent = (isOn) =>
    setFieldValue('accentColor', isOn ? (initialValues.accentColor ?? FIRST_ACCENT) : null);
  return (
    <Card gap="lg">
      <Presets />
      <ColorField name="themeColor" label={t('color.theme')} hint={t('color.readable')} />
      <Toggle
        label={t('color.hasAccent')}
        hint={t('color.accentHint')}
        value={hasAccent}
        onChange={switchAccent}
      />
      {hasAccent && <ColorField name="accentColor" label={t('color.accent')} />}
    </Card>
  );
}

export function HeaderFields() {
  const { t } = useTranslation('appearance');
  return (
    <Card gap="lg">
      <PictureField name="logoUrl" label={t('header.logo')} hint={t('header.logoHint')} />
      <PictureField
        name="coverUrl"
        shape="wide"
        label={t('header.cover')}
        hint={t('header.coverHint')}
      />
      <TextField name="tagline" label={t('header.tagline')} hint={t('header.taglineHint')} />
    </Card>
  );
}

export function LayoutField() {
  const { t } = useTranslation('appearance');
  const options = businessFields.layout.options.map((value) => ({
    value,
    label: t(`layout.${value}`),
    hint: t(`layout.${value}Hint`),
  }));
  return (
    <Card>
      <RadioField name="layout" label={t('layout.label')} options={options} />
    </Card>
  );
}
