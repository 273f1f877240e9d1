import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DraftOffer, SubmitButton } from '../../../../components/form';
import { Button, Card, Divider, Footnote, Notice, Row, Stack } from '../../../../components/kit';
import { IS_TOUCH } from '../../../../platform/pointer';
import { onCtrlEnter } from '../../../../platform/shortcuts';
import { useOnline } from '../../../../services/connection';
import { ReplyTerms } from '../reply/ReplyTerms';
import { readSoFar } from '../reply/replyValues';
import { RunningTotal } from '../reply/RunningTotal';
import { SendReply } from '../reply/SendReply';
import { TermsContext } from '../reply/TermsContext';
import { useReplyForm } from '../reply/useReplyForm';
import { LineTable } from './LineTable';
import { Pane } from './Pane';
import { Reckoning } from './Reckoning';
import { ShoppersWords } from './ShoppersWords';

/** The messages stay outside, where those keys must not send a quotation. */
const SendsOnCtrlEnter = ({ onSend, children }) => <View {...onCtrlEnter(onSend)}>{children}</View>;

/** The reply as a table. `beside` stands next to its totals. `openNext` is given if one waits. */
export function DeskReply({ request, header, beside, takesFocus, openNext }) {
  const { t } = useTranslation('desk');
  const { shop, quotation } = request;
  const isOnline = useOnline();
  const afterSending = useRef(null);
  const form = useReplyForm(request, () => afterSending.current?.());
  const soFar = readSoFar(form.values);
  const sendLabel = t(quotation ? 'reply.sendCorrection' : 'reply.send');
  const movesOn = openNext && !quotation;

  function send(thenDo) {
    if (form.isSubmitting || !isOnline) return;
    afterSending.current = thenDo;
    form.submitForm();
  }
  const sendAndMoveOn = () => send(movesOn ? openNext : null);

  const footer = (
    <Row gap="md" align="flex-end">
      <Row gap="lg" grow style={styles.total}>
        <Footnote grow>{!IS_TOUCH && t('table.keys')}</Footnote>
        <RunningTotal soFar={soFar} vatSetup={shop} />
      </Row>
      {movesOn && (
        <Button
          needsNetwork
          variant="secondary"
          label={t('reply.sendOnly')}
          disabled={form.isSubmitting}
          onPress={() => send(null)}
        />
      )}
      <View style={styles.submit}>
        <SendReply
          request={request}
          form={form}
          label={movesOn ? t('reply.sendAndNext') : sendLabel}
          onPress={sendAndMoveOn}
        />
      </View>
    </Row>
  );

  return (
    <Pane header={header} footer={form.merging.isAsking ? <SubmitButton form={form} /> : footer}>
      <DraftOffer form={form} />
      <ShoppersWords request={request} />
      <SendsOnCtrlEnter onSend={sendAndMoveOn}>
        <LineTable request={request} form={form} takesFocus={takesFocus} />
      </SendsOnCtrlEnter>
      {/* Reversed, so that Tab goes from the lines to the totals. */}
      <Row gap="md" align="flex-start" style={styles.below}>
        <SendsOnCtrlEnter onSend={sendAndMoveOn}>
          <Card gap="sm" style={styles.terms}>
            <TermsContext form={form}>
              {soFar.isRefusal && <Notice tone="warning" message={t('reply.nothingAvailable')} />}
              <Reckoning soFar={soFar} vatSetup={shop} />
              <Divider />
              <ReplyTerms request={request} />
            </TermsContext>
          </Card>
        </SendsOnCtrlEnter>
        <Stack grow>{beside}</Stack>
      </Row>
    </Pane>
  );
}

const styles = StyleSheet.create({
  below: { flexDirection: 'row-reverse' },
  terms: { width: 380 },
  total: { minHeight: 48, paddingLeft: 8 },
  submit: { minWidth: 200, maxWidth: 380 },
});
