import { dotted } from '@lukluk/domain/catalog/wording';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField, DraftOffer, SubmitButton, TextField } from '../../../../components/form';
import { Card, Notice, Screen, Section } from '../../../../components/kit';
import { Totals } from '../../../../components/quotes/Totals';
import { LineCards } from './LineCards';
import { ReplyTerms } from './ReplyTerms';
import { readSoFar } from './replyValues';
import { RunningTotal } from './RunningTotal';
import { useReplyForm } from './useReplyForm';

function TermFields({ request }) {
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
}

const termsIn = ({
  values: { lines, extras, ...terms },
  errors,
  touched,
  submitCount,
  failure,
}) => [terms, errors, touched, submitCount, failure];

/** Only these are in formik's context, and a key pressed in a line does not draw them again. */
const Terms = memo(
  function Terms({ request, form }) {
    return (
      <FormikProvider value={form}>
        <TermFields request={request} />
      </FormikProvider>
    );
  },
  (before, after) =>
    before.request === after.request && isEqual(termsIn(before.form), termsIn(after.form)),
);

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
          <SubmitButton form={form} label={t(quotation ? 'reply.sendCorrection' : 'reply.send')} />
        </>
      }
    >
      <DraftOffer form={form} />
      {note ? (
        <Notice tone="neutral" icon="chatbubble-outline" title={t('request.note')} message={note} />
      ) : null}
      <LineCards request={request} form={form} />
      <Terms request={request} form={form} />
      {soFar.isRefusal ? (
        <Notice tone="warning" message={t('reply.nothingAvailable')} />
      ) : (
        <Card>
          <Totals document={soFar} vatSetup={shop} />
        </Card>
      )}
    </Screen>
  );
}
