import { dotted } from '@lukluk/domain/catalog/wording';
import { PdfButton } from '../documents/PdfButton';
import { RefreshFailure, Screen } from '../kit';
import { useShopTimeText } from './hooks';

/** The frame around one loaded request, for either side. Other props go to <Screen>. */
export function RequestScreen({ query, children, ...props }) {
  const { id, shop, reference, quotation, createdAt } = query.data;
  const timeText = useShopTimeText(shop);
  return (
    <Screen
      subtitle={dotted(reference, timeText(createdAt, 'dayAndTime'))}
      actions={quotation && <PdfButton iconOnly requestId={id} />}
      onRefresh={query.refetch}
      {...props}
    >
      <RefreshFailure query={query} />
      {children}
    </Screen>
  );
}
