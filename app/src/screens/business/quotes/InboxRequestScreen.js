import { isRefused } from '@lukluk/domain/quotes/states';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../components/kit';
import { Messages } from '../../../components/quotes/Messages';
import { RequestDetails } from '../../../components/quotes/RequestDetails';
import { RequestItems } from '../../../components/quotes/RequestItems';
import { RequestScreen } from '../../../components/quotes/RequestScreen';
import { RequestSummary } from '../../../components/quotes/RequestSummary';
import { InboxGate } from './InboxGate';
import { CannotSupply } from './request/CannotSupply';
import { ManagersOnly, useNextStep } from './request/nextStep';
import { OrderMarks } from './request/OrderMarks';
import { ShopperContact } from './request/ShopperContact';

function ReplyButtons({ request }) {
  const { t } = useTranslation('desk');
  const { id: requestId, businessId, quotation } = request;
  return (
    <Row wrap>
      {!isRefused(request) && <CannotSupply grow request={request} />}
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
  const Footer = FOOTERS[useNextStep(request)];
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
      <RequestSummary request={request} side="shop" />
      {hadUnread && messages}
      <ShopperContact request={request} />
      <RequestDetails request={request} side="shop" />
      <RequestItems request={request} showsSku />
      {!hadUnread && messages}
    </RequestScreen>
  );
}

export const InboxRequestScreen = () => <InboxGate screen={InboxRequest} />;
