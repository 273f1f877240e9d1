import { MAX_MESSAGE_LENGTH } from '@lukluk/domain/quotes/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../services/connection';
import { useSendMessage } from '../../services/timeline';
import { useKeptState } from '../form/useKeptState';
import { ErrorNotice, IconButton, Input, Row, Stack } from '../kit';

/** What is typed here is kept on the device until it has been sent. */
export function MessageBox({ request, side, recipient }) {
  const { t } = useTranslation('quotes');
  const [{ text }, change, forget] = useKeptState(`message/${side}/${request.id}`, { text: '' });
  const sending = useSendMessage(request, side);
  const canSend = useOnline() && text.trim() !== '' && !sending.isPending;
  const label = t('timeline.writeTo', { name: recipient.name });

  function send() {
    if (canSend) sending.mutate({ side, text }, { onSuccess: forget });
  }

  return (
    <Stack gap="sm" style={styles.atFoot}>
      <ErrorNotice error={sending.error} namespace="quotes" />
      <Row>
        <Input
          grow
          hideLabel
          label={label}
          placeholder={label}
          value={text}
          maxLength={MAX_MESSAGE_LENGTH}
          disabled={sending.isPending}
          enterKeyHint="send"
          blurOnSubmit={false}
          onChangeText={(typed) => change({ text: typed })}
          onSubmitEditing={send}
        />
        <IconButton
          variant="primary"
          icon="send"
          label={t('timeline.send')}
          busy={sending.isPending}
          disabled={!canSend}
          onPress={send}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ atFoot: { marginTop: 'auto' } });
