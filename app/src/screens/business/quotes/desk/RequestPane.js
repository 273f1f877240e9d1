import { notFound } from '@lukluk/domain/api/problem';
import { isRefused } from '@lukluk/domain/quotes/states';
import { StyleSheet } from 'react-native';
import {
  ErrorState,
  hasContent,
  QueryState,
  RefreshFailure,
  Row,
  Stack,
} from '../../../../components/kit';
import { Messages } from '../../../../components/quotes/Messages';
import { RequestDetails } from '../../../../components/quotes/RequestDetails';
import { RequestItems } from '../../../../components/quotes/RequestItems';
import { RequestSummary } from '../../../../components/quotes/RequestSummary';
import { useInboxRequest } from '../../../../services/inbox';
import { CannotSupply } from '../request/CannotSupply';
import { ManagersOnly, useNextNew, useNextStep } from '../request/nextStep';
import { OrderMarks } from '../request/OrderMarks';
import { ShopperContact } from '../request/ShopperContact';
import { DeskReply } from './DeskReply';
import { Pane } from './Pane';
import { PaneHeader } from './PaneHeader';

const FOOTERS = { mark: OrderMarks, askManager: ManagersOnly };

/** Header and messages are made here, so that a key press in the form draws neither again. */
function Answering({ query, takesFocus, onOpen, onClose }) {
  const request = query.data;
  const next = useNextNew(request);
  const openNext = next && (() => onOpen(next.id));
  return (
    <DeskReply
      request={request}
      takesFocus={takesFocus}
      openNext={openNext}
      header={
        <>
          <PaneHeader request={request} onClose={onClose}>
            {!isRefused(request) && <CannotSupply small request={request} onRefused={openNext} />}
          </PaneHeader>
          <RefreshFailure query={query} />
        </>
      }
      beside={
        <>
          {request.quotation && <RequestSummary request={request} side="shop" />}
          <Messages request={request} side="shop" />
          <ShopperContact request={request} />
        </>
      }
    />
  );
}

function LoadedRequest({ query, ...props }) {
  const request = query.data;
  const nextStep = useNextStep(request);
  if (nextStep === 'reply') return <Answering query={query} {...props} />;
  const Footer = FOOTERS[nextStep];
  return (
    <Pane
      header={<PaneHeader request={request} onClose={props.onClose} />}
      footer={Footer && <Footer request={request} />}
    >
      <RefreshFailure query={query} />
      <Row gap="lg" align="flex-start">
        <Stack gap="lg" grow>
          <RequestSummary request={request} side="shop" />
          <RequestItems request={request} showsSku />
        </Stack>
        <Stack gap="lg" style={styles.aside}>
          <Messages request={request} side="shop" />
          <RequestDetails request={request} side="shop" />
          <ShopperContact request={request} />
        </Stack>
      </Row>
    </Pane>
  );
}

/** The open request: a reply to write, or else where it stands. */
export function RequestPane({ businessId, requestId, ...props }) {
  const query = useInboxRequest({ businessId, requestId });
  if (hasContent(query) && query.data.businessId === businessId) {
    return <LoadedRequest query={query} {...props} />;
  }
  return (
    <Pane>
      <QueryState query={query}>{() => <ErrorState error={notFound('request')} />}</QueryState>
    </Pane>
  );
}

const styles = StyleSheet.create({ aside: { width: 380 } });
