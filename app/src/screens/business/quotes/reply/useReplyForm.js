import { newQuotation } from '@lukluk/domain/quotes/inputs';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../../components/form';
import { toast } from '../../../../components/kit';
import { useReplyFacts, useSendQuotation } from '../../../../services/inbox';
import { serverNow } from '../../../../stores/serverClock';
import { useCarryOver } from './carryOver';
import { lineSchema } from './lineValues';
import { startingValues, toInput } from './replyValues';

const schema = newQuotation.extend({ lines: lineSchema.array() });

export function useReplyForm(request, onSent) {
  const { t } = useTranslation('desk');
  const { mutateAsync: sendQuotation } = useSendQuotation(request);
  const facts = useReplyFacts(request);
  const loadFacts = async () => facts.data ?? (await facts.refetch({ throwOnError: true })).data;
  const form = useForm({
    schema,
    initialValues: useMemo(() => startingValues(request, serverNow()), [request]),
    toInput,
    version: request.quotation?.revision ?? 0,
    valuesOf: (current) => startingValues(current, serverNow()),
    sendsAll: true,
    isLong: true,
    // The shopper must get no total that the writer has not seen.
    reviewsMerges: true,
    draftKey: `reply/${request.id}`,
    namespace: 'quotes',
    async onSubmit(reply) {
      const allowsPart = reply.allowsPart ?? (await loadFacts()).allowsPart;
      const { quotation } = await sendQuotation({ ...reply, allowsPart });
      const isNew = quotation.revision > reply.version;
      toast(t(isNew ? 'reply.sent' : 'reply.unchanged', { name: request.shopper.name }));
      onSent();
      return { version: quotation.revision };
    },
  });
  useCarryOver(request, form);
  return form;
}
