import { dotted } from '@lukluk/domain/catalog/wording';
import { formatVatu } from '@lukluk/domain/money/format';
import { documentTotals } from '@lukluk/domain/money/pricing';
import { newQuotation } from '@lukluk/domain/quotes/inputs';
import { cannotSupply } from '@lukluk/domain/quotes/states';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftOffer, SubmitButton, useForm } from '../../../components/form';
import { Card, Notice, Row, Screen, Text, toast } from '../../../components/kit';
import { useRequestStatus } from '../../../components/quotes/hooks';
import { RequestScreen } from '../../../components/quotes/RequestScreen';
import { RequestSummary } from '../../../components/quotes/RequestSummary';
import { Totals } from '../../../components/quotes/Totals';
import { useSendQuotation } from '../../../services/inbox';
import { serverNow } from '../../../stores/serverClock';
import { InboxGate } from './InboxGate';
import { ReplyLines } from './ReplyLines';
import { ReplyTerms } from './ReplyTerms';
import { readSoFar, startingValues, toInput } from './replyValues';

function useReplyForm(request) {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const { mutateAsync: sendQuotation } = useSendQuotation(request);
  return useForm({
    schema: newQuotation,
    initialValues: useMemo(() => startingValues(request, serverNow()), [request]),
    toInput,
    version: request.quotation?.revision ?? 0,
    valuesOf: (current) => startingValues(current, serverNow()),
    sendsAll: true,
    // The shopper must get no total that the writer has not seen.
    reviewsMerges: true,
    draftKey: `reply/${request.id}`,
    namespace: 'quotes',
    async onSubmit(reply) {
      await sendQuotation(reply);
      toast(t('reply.sent', { name: request.shopper.name }));
      navigation.goBack();
    },
  });
}

function RunningTotal({ quotation, vatSetup }) {
  const { t } = useTranslation('quotes');
  return (
    <Row role="status" accessible>
      <Text variant="label" color="muted" grow>
        {t(quotation.isWhole ? 'reply.total' : 'reply.totalSoFar')}
      </Text>
      <Text variant="price">{formatVatu(documentTotals(quotation, vatSetup).totalVt)}</Text>
    </Row>
  );
}

function ReplyForm({ request }) {
  const { t } = useTranslation('quotes');
  const { shop, shopper, reference, note } = request;
  const isCorrection = request.quotation !== null;
  const form = useReplyForm(request);
  const soFar = readSoFar(form.values);

  return (
    <Screen
      title={t(isCorrection ? 'inbox.correct' : 'inbox.reply')}
      subtitle={dotted(reference, shopper.name)}
      footer={
        <>
          <RunningTotal quotation={soFar} vatSetup={shop} />
          <SubmitButton
            form={form}
            label={t(isCorrection ? 'reply.sendCorrection' : 'reply.send')}
          />
        </>
      }
    >
      <DraftOffer form={form} />
      {note ? (
        <Notice
          tone="neutral"
          icon="chatbubble-outline"
          title={t('quote.note_shop')}
          message={note}
        />
      ) : null}
      <ReplyLines request={request} form={form} />
      {/* The lines stay outside, since React searches all that is inside at each key press. */}
      <FormikProvider value={form}>
        <ReplyTerms request={request} />
      </FormikProvider>
      {cannotSupply(form.values) ? (
        <Notice tone="warning" message={t('reply.nothingAvailable')} />
      ) : (
        <Card>
          <Totals document={soFar} vatSetup={shop} />
        </Card>
      )}
    </Screen>
  );
}

function Reply({ query }) {
  const { t } = useTranslation('quotes');
  const request = query.data;
  if (useRequestStatus(request).can('quote')) return <ReplyForm request={request} />;
  return (
    <RequestScreen query={query} title={request.shopper.name}>
      <Notice tone="warning" message={t('reply.closed')} />
      <RequestSummary request={request} side="shop" />
    </RequestScreen>
  );
}

export const ReplyScreen = () => <InboxGate screen={Reply} />;
