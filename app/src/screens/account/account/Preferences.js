import { useTranslation } from 'react-i18next';
import { Card, Field, Segmented } from '../../../components/kit';
import { useLanguageSavedToAccount } from '../../../services/account';
import {
  COLOR_SCHEMES,
  setColorScheme,
  setLanguage,
  usePreferences,
} from '../../../stores/preferences';

// Each in its own words, so that it can be found from the other.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'fr', label: 'Français' },
];

const Choice = ({ label, ...props }) => (
  <Field label={label}>
    <Segmented label={label} {...props} />
  </Field>
);

export function Preferences() {
  const { t } = useTranslation('accounts');
  const { language, colorScheme } = usePreferences();
  const schemes = COLOR_SCHEMES.map((value) => ({ value, label: t(`account.schemes.${value}`) }));
  useLanguageSavedToAccount();
  return (
    <Card gap="lg">
      <Choice
        label={t('account.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
      <Choice
        label={t('account.theme')}
        options={schemes}
        value={colorScheme}
        onChange={setColorScheme}
      />
    </Card>
  );
}
