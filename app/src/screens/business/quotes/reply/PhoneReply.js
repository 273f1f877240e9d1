import { dotted } from '@lukluk/domain/catalog/wording';
import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField, DraftOffer, TextField } from '../../../../components/form';
import { Card, Notice, Screen, Section } from '../../../../components/kit';
import { Totals } from '../../../../components/quotes/Totals';
import { LineCards } from './LineCards';
import { ReplyTerms } from './ReplyTerms';
import { readSoFar } from './replyValues';
import { RunningTotal } from './RunningTotal';
import { SendReply } from './SendReply';
import { TermsContext } from './TermsContext';
import { useReplyForm } from './useReplyForm';

const TermFields = memo(function TermFields({ request }) {
  const { t } = useTranslation('desk');
  const { deliveryMethod, deliveryAddress } = request;
  return (
    <Section title={t('reply.terms')}>
      <Card gap="lg">
        <TextField
          name="discountPercent"
          label={t('reply.discount')}
          placeholder="0"
          inputMode="decimal"
          suffix="%"
          selectTextOnFocus
        />
        <AmountField
          name="deliveryFeeVt"
          label={t('reply.deliveryFee')}
          hint={dotted(t(`storefront:delivery.${deliveryMethod}`), deliveryAddress)}
          selectTextOnFocus
        />
        <ReplyTerms request={request} />
      </Card>
    </Section>
  );
});

/** It lies below the lines, so a key need not wait for it. */
function Breakdown({ soFar, vatSetup }) {
  const document = useDeferredValue(soFar);
  return useMemo(
    () => (
      <Card>
        <Totals document={document} vatSetup={vatSetup} />
      </Card>
    ),
    [document, vatSetup],
  );
}

export function PhoneReply({ request }) {
  const { t } = useTranslation('desk');
  const navigation = useNavigation();
  const { shop, shopper, reference, note, quotation } = request;
  const form = useReplyForm(request, () => navigation.goBack());
  const soFar = readSoFar(form.values);

  return (
    <Screen
      title={t(quotation ? 'request.correct' : 'request.reply')}
      subtitle={dotted(reference, shopper.name)}
      footer={
        <>
          <RunningTotal soFar={soFar} vatSetup={shop} />
          <SendReply
            request={request}
            form={form}
            label={t(quotation ? 'reply.sendCorrection' : 'reply.send')}
          />
        </>
      }
    >
      <DraftOffer form={form} />
      {note ? (
        <Notice tone="neutral" icon="chatbubble-outline" title={t('request.note')} message={note} />
      ) : null}
      <LineCards request={request} form={form} />
      <TermsContext form={form}>
        <TermFields request={request} />
      </TermsContext>
      {soFar.isRefusal ? (
        <Notice tone="warning" message={t('reply.nothingAvailable')} />
      ) : (
        <Breakdown soFar={soFar} vatSetup={shop} />
      )}
    </Screen>
  );
}
