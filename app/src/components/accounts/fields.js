// Text fields with the keypad and the autofill hints that each kind of detail needs.
import { MIN_PASSWORD_LENGTH } from '@lukluk/domain/accounts/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsCodeLong } from '../../stores/deviceCodes';
import { TextField } from '../form';
import { IconButton, makeStyles } from '../kit';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

export function NameField(props) {
  const { t } = useTranslation('accounts');
  return (
    <TextField
      name="name"
      label={t('fields.name')}
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}

export function EmailField(props) {
  const { t } = useTranslation('accounts');
  return (
    <TextField
      name="email"
      label={t('fields.email')}
      inputMode="email"
      autoComplete="email"
      {...VERBATIM}
      {...props}
    />
  );
}

export function PhoneField(props) {
  const { t } = useTranslation('accounts');
  return (
    <TextField
      name="phone"
      label={t('fields.phone')}
      hint={t('fields.phoneHint')}
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}

export function CodeField(props) {
  const { t } = useTranslation('accounts');
  const isLong = useIsCodeLong();
  return (
    <TextField
      name="code"
      label={t(isLong ? 'fields.longCode' : 'fields.code')}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      {...props}
    />
  );
}

export function PasswordField(props) {
  const { t } = useTranslation('accounts');
  const styles = useStyles();
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      name="password"
      label={t('fields.password')}
      autoComplete="current-password"
      secureTextEntry={!isShown}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(isShown ? 'fields.hide' : 'fields.show')}
          onPress={() => setShown(!isShown)}
          style={styles.eye}
        />
      }
      {...VERBATIM}
      {...props}
    />
  );
}

export function NewPasswordField(props) {
  const { t } = useTranslation('accounts');
  return (
    <PasswordField
      label={t('fields.newPassword')}
      hint={t('fields.newPasswordHint', { min: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      {...props}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  eye: { marginRight: -space.sm },
}));
