import { isRefused } from '@lukluk/domain/quotes/states';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Stack, Text } from '../../../components/kit';
import { useItemNames } from '../../../components/quotes/hooks';
import { Messages } from '../../../components/quotes/Messages';
import { RequestDetails } from '../../../components/quotes/RequestDetails';
import { RequestItems } from '../../../components/quotes/RequestItems';
import { RequestScreen } from '../../../components/quotes/RequestScreen';
import { RequestSummary } from '../../../components/quotes/RequestSummary';
import { InboxGate } from './InboxGate';
import { Brief, CallButton } from './request/Brief';
import { CannotSupply } from './request/CannotSupply';
import { ManagersOnly, useNextNew, useNextStep } from './request/nextStep';
import { OrderMarks } from './request/OrderMarks';
import { ShopperContact } from './request/ShopperContact';

function NextButton({ request }) {
  const { t } = useTranslation('desk');
  const navigation = useNavigation();
  const next = useNextNew(request);
  if (!next) return null;
  const params = { businessId: next.businessId, requestId: next.id };
  return (
    <Button
      grow
      label={t('request.next')}
      onPress={() => navigation.replace('InboxRequest', params)}
    />
  );
}

function ReplyButtons({ request }) {
  const { t } = useTranslation('desk');
  const { id: requestId, businessId, quotation } = request;
  return (
    <Row wrap>
      {quotation ? <NextButton request={request} /> : <CannotSupply grow request={request} />}
      <Button
        grow
        variant={quotation ? 'soft' : 'primary'}
        label={t(quotation ? 'request.correct' : 'request.reply')}
        to={{ screen: 'Reply', params: { businessId, requestId } }}
      />
    </Row>
  );
}

const FOOTERS = { reply: ReplyButtons, mark: OrderMarks, askManager: ManagersOnly };

function InboxRequest({ query }) {
  const request = query.data;
  const namesOf = useItemNames();
  const nextStep = useNextStep(request);
  const Footer = FOOTERS[nextStep];
  const canWithdraw = nextStep === 'reply' && request.quotation !== null && !isRefused(request);
  // Opening a request marks its messages read, so new ones must not lie below a long list.
  const [hadUnread, setHadUnread] = useState(false);
  if (request.unreadMessages > 0 && !hadUnread) setHadUnread(true);
  const messages = <Messages request={request} side="shop" />;
  return (
    <RequestScreen
      query={query}
      title={request.shopper.name}
      footer={Footer && <Footer request={request} />}
    >
      <RequestSummary request={request} side="shop">
        <Row>
          <Stack gap="xxs" grow>
            {hadUnread && (
              <Text variant="label" numberOfLines={2}>
                {namesOf(request.lines)}
              </Text>
            )}
            <Brief request={request} />
          </Stack>
          <CallButton request={request} />
        </Row>
      </RequestSummary>
      {hadUnread && messages}
      <RequestItems request={request} showsSku />
      {!hadUnread && messages}
      <RequestDetails request={request} side="shop" />
      {canWithdraw && <CannotSupply request={request} />}
      <ShopperContact request={request} />
    </RequestScreen>
  );
}

export const InboxRequestScreen = () => <InboxGate screen={InboxRequest} />;
