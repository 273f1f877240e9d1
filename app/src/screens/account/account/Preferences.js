import { useTranslation } from 'react-i18next';
import { Button, Card, Field, Segmented, Stack } from '../../../components/kit';
import { useErrorText } from '../../../i18n/errorText';
import { useMe } from '../../../services/account';
import { useMailLanguage } from '../../../services/mailLanguage';
import {
  COLOR_SCHEMES,
  setColorScheme,
  setLanguage,
  useLanguage,
  usePreferences,
} from '../../../stores/preferences';

// Each in its own words, so that it can be found from the other.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'fr', label: 'Français' },
];

const Choice = ({ label, hint, error, ...props }) => (
  <Field label={label} hint={hint} error={error}>
    <Segmented label={label} {...props} />
  </Field>
);

/** Chooses for both the app and e-mails, which may differ on a new device or after a shop's switch. */
function LanguageChoice() {
  const { t } = useTranslation('accounts');
  const errorText = useErrorText();
  const language = useLanguage();
  const mail = useMailLanguage();
  const getsTexts = useMe().data?.email === null;
  const mailsDiffer = Boolean(mail.language) && mail.language !== language && !mail.isSaving;

  function choose(chosen) {
    setLanguage(chosen);
    mail.choose(chosen);
  }

  return (
    <Stack gap="sm">
      <Choice
        label={t('account.language')}
        hint={mail.language && t(`account.${getsTexts ? 'textsIn' : 'mailsIn'}.${mail.language}`)}
        error={mailsDiffer && mail.error && errorText(mail.error)}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={choose}
      />
      {mailsDiffer && (
        <Button
          small
          needsNetwork
          variant="soft"
          label={t(`account.${getsTexts ? 'getTextsIn' : 'getMailsIn'}.${language}`)}
          onPress={() => mail.choose(language)}
        />
      )}
    </Stack>
  );
}

export function Preferences() {
  const { t } = useTranslation('accounts');
  const { colorScheme } = usePreferences();
  const schemes = COLOR_SCHEMES.map((value) => ({ value, label: t(`account.schemes.${value}`) }));
  return (
    <Card gap="lg">
      <LanguageChoice />
      <Choice
        label={t('account.theme')}
        options={schemes}
        value={colorScheme}
        onChange={setColorScheme}
      />
    </Card>
  );
}
