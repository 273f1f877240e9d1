import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, confirm, ErrorNotice, OfflineReason, Stack, toast } from '../../../components/kit';
import { useDeleteAccount } from '../../../services/account';

export function DeleteAccount() {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const deletion = useDeleteAccount(() => {
    navigation.goBack();
    toast(t('profile.deleted'));
  });

  async function askThenDelete() {
    const isSure = await confirm({
      title: t('profile.deleteTitle'),
      message: t('profile.deleteMessage'),
      confirmLabel: t('profile.deleteConfirm'),
      destructive: true,
    });
    if (isSure) deletion.mutate();
  }

  return (
    <Stack gap="sm">
      <ErrorNotice error={deletion.error} />
      <Button
        variant="danger"
        icon="trash-outline"
        needsNetwork
        label={t('profile.delete')}
        busy={deletion.isPending}
        onPress={askThenDelete}
      />
      <OfflineReason />
    </Stack>
  );
}
