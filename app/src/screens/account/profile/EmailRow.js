import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailForm } from '../../../components/accounts/EmailForm';
import { ListRow, Sheet } from '../../../components/kit';

export function EmailRow({ user: { email } }) {
  const { t } = useTranslation('accounts');
  const [isOpen, setOpen] = useState(false);
  const act = email ? 'changeEmail' : 'addEmail';
  const close = () => setOpen(false);
  return (
    <>
      <ListRow
        icon="mail-outline"
        title={t(`profile.${act}`)}
        subtitle={email ?? t('profile.addEmailHint')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t(`profile.${act}`)} onClose={close}>
        <EmailForm message={t(`profile.${act}Effect`)} onDone={close} />
      </Sheet>
    </>
  );
}
