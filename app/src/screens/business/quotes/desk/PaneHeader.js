import { PdfButton } from '../../../../components/documents/PdfButton';
import { BackButton, Row, Stack, Text } from '../../../../components/kit';
import { StateBadge } from '../../../../components/quotes/StateBadge';
import { Brief, CallButton } from '../request/Brief';

/** Who asks, and where it goes. Its children are more buttons. */
export function PaneHeader({ request, onClose, children }) {
  const { id, reference, shopper, quotation } = request;
  return (
    <Row>
      {onClose && <BackButton onPress={onClose} />}
      <Stack gap="none" grow>
        <Row wrap>
          <Text variant="heading">{shopper.name}</Text>
          <Text color="muted">{reference}</Text>
          <StateBadge request={request} side="shop" />
        </Row>
        <Brief request={request} />
      </Stack>
      <CallButton request={request} />
      {quotation && <PdfButton iconOnly variant="secondary" requestId={id} />}
      {children}
    </Row>
  );
}
