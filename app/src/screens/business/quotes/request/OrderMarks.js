import { useTranslation } from 'react-i18next';
import {
  Button,
  confirm,
  ErrorNotice,
  OfflineReason,
  Row,
  Stack,
  toast,
} from '../../../../components/kit';
import { useMarkOrder } from '../../../../services/inbox';

/** Ready and Handed over, each of which tells the shopper. */
export function OrderMarks({ request }) {
  const { t } = useTranslation('desk');
  const ready = useMarkOrder(request, 'ready');
  const handedOver = useMarkOrder(request, 'handed_over');
  const { reference, shopper, contacts, readyAt } = request;
  const told = { name: shopper.name, context: contacts.shopper ? 'told' : undefined };

  const markReady = () =>
    ready.mutate(undefined, { onSuccess: () => toast(t('order.isReady', told)) });

  async function markHandedOver() {
    const isSure = await confirm({
      title: t('order.confirmTitle', { reference }),
      message: t('order.confirmMessage', told),
      confirmLabel: t('order.confirm'),
    });
    if (isSure) handedOver.mutate(undefined, { onSuccess: () => toast(t('order.isHandedOver')) });
  }

  return (
    <Stack gap="sm">
      <ErrorNotice error={ready.error ?? handedOver.error} namespace="quotes" />
      <OfflineReason />
      <Row wrap>
        <Button
          grow
          needsNetwork
          variant={readyAt ? 'primary' : 'secondary'}
          label={t('order.markHandedOver')}
          busy={handedOver.isPending}
          onPress={markHandedOver}
        />
        {!readyAt && (
          <Button
            grow
            needsNetwork
            label={t('order.markReady')}
            busy={ready.isPending}
            onPress={markReady}
          />
        )}
      </Row>
    </Stack>
  );
}
