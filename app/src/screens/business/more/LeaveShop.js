import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, confirm, ErrorNotice, Stack, toast } from '../../../components/kit';
import { useLeaveBusiness } from '../../../services/members';

export function LeaveShop({ business: { id, name } }) {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const leaving = useLeaveBusiness(id, () => {
    // Back must not lead into the shop.
    navigation.reset({ routes: [{ name: 'Businesses' }] });
    toast(t('leave.done', { name }));
  });

  async function askThenLeave() {
    const isSure = await confirm({
      title: t('leave.title', { name }),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      destructive: true,
    });
    if (isSure) leaving.mutate();
  }

  return (
    <Stack gap="sm">
      <ErrorNotice error={leaving.error} />
      <Button
        variant="danger"
        icon="log-out-outline"
        needsNetwork
        label={t('leave.action')}
        busy={leaving.isPending}
        onPress={askThenLeave}
      />
    </Stack>
  );
}
