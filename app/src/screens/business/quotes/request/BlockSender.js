import { can } from '@lukluk/domain/businesses/roles';
import { useTranslation } from 'react-i18next';
import { BlockedSender } from '../../../../components/businesses/BlockedSender';
import { Button, confirm, ErrorNotice, ListGroup } from '../../../../components/kit';
import { useBlockedSenders, useBlockSender } from '../../../../services/blocking';
import { useBusiness } from '../../../../services/businesses';

export function BlockSender({ request }) {
  const { t } = useTranslation('desk');
  const business = useBusiness(request.businessId).data;
  const blocks = useBlockedSenders(request.businessId).data;
  const blocking = useBlockSender(request);
  const block = blocks?.find(({ userId }) => userId === request.shopperId);

  async function askThenBlock() {
    const isSure = await confirm({
      title: t('blocking.question', { name: request.contacts.shopper.name }),
      message: t('blocking.effect'),
      confirmLabel: t('blocking.confirm'),
      destructive: true,
    });
    if (isSure) blocking.mutate();
  }

  if (block) {
    return (
      <ListGroup>
        <BlockedSender business={business} block={block} />
      </ListGroup>
    );
  }
  if (!can(business.role, 'replyToQuotes')) return null;
  return (
    <>
      <ErrorNotice error={blocking.error} />
      <Button
        small
        needsNetwork
        variant="ghost"
        icon="ban-outline"
        label={t('blocking.action')}
        busy={blocking.isPending}
        onPress={askThenBlock}
      />
    </>
  );
}
