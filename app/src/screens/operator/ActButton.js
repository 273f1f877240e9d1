import { requiredText } from '@lukluk/domain/validation/fields';
import { MAX_REASON_LENGTH } from '@lukluk/domain/operator/inputs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Form, SubmitButton, TextField, useForm } from '../../components/form';
import { Button, Sheet, Text, toast } from '../../components/kit';
import { useAct } from '../../services/operator';

/**
 * Says what the act of that `kind` does to `name`, and asks for its reason. `body` holds the rest of
 * the endpoint's input, and the children are the fields for any of it.
 */
export function ActSheet({ kind, name, endpoint, params, body, isGrave, onClose, children }) {
  const { t } = useTranslation('operator');
  const act = useAct(endpoint, params);
  const form = useForm({
    schema: endpoint.body.extend({ reason: requiredText(MAX_REASON_LENGTH) }),
    initialValues: { ...body, reason: '' },
    namespace: 'operator',
    async onSubmit(input) {
      await act.mutateAsync(input);
      onClose();
      toast(t(`acts.${kind}.done`));
    },
  });
  const label = t(`acts.${kind}.label`);
  return (
    <Sheet
      title={name ?? label}
      onClose={onClose}
      footer={<SubmitButton form={form} label={label} variant={isGrave ? 'danger' : 'primary'} />}
    >
      <Text color="muted">{t(`acts.${kind}.effect`)}</Text>
      <Form form={form}>
        {children}
        <TextField multiline name="reason" label={t('reason')} maxLength={MAX_REASON_LENGTH} />
      </Form>
    </Sheet>
  );
}

export function ActButton({ variant = 'secondary', ...act }) {
  const { t } = useTranslation('operator');
  // As it was when pressed, whatever another operator does meanwhile.
  const [opened, setOpened] = useState(null);
  return (
    <>
      <Button
        small
        needsNetwork
        variant={variant}
        label={t(`acts.${act.kind}.label`)}
        onPress={() => setOpened(act)}
      />
      {opened && (
        <ActSheet {...opened} isGrave={variant === 'danger'} onClose={() => setOpened(null)} />
      )}
    </>
  );
}
