import { comparisonName } from '@lukluk/domain/comparisons/inputs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Form, SubmitButton, TextField, useForm } from '../../../../components/form';
import {
  confirm,
  ErrorNotice,
  ListGroup,
  ListRow,
  OfflineReason,
  Sheet,
  toast,
} from '../../../../components/kit';
import { useDeleteComparison, useUpdateComparison } from '../../../../services/comparisons';
import { useOnline } from '../../../../services/connection';
import { useRefreshQuotes } from '../../../../services/quotes';
import { useShownComparison } from '../ComparisonContext';

export function MenuSheet({ onClose }) {
  const { t } = useTranslation('comparisons');
  const navigation = useNavigation();
  const { id, open } = useShownComparison();
  const refreshQuotes = useRefreshQuotes();
  const deletion = useDeleteComparison(id);
  const disabled = !useOnline() || deletion.isPending;

  function refresh() {
    refreshQuotes();
    onClose();
  }
  function leave() {
    toast(t('menu.deleted'));
    onClose();
    navigation.goBack();
  }
  async function remove() {
    const question = { title: t('menu.deleteTitle'), message: t('menu.deleteMessage') };
    if (await confirm({ ...question, confirmLabel: t('actions.delete'), destructive: true })) {
      deletion.mutate(undefined, { onSuccess: leave });
    }
  }

  return (
    <Sheet title={t('menu.title')} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="refresh"
          title={t('menu.refresh')}
          chevron={false}
          disabled={disabled}
          onPress={refresh}
        />
        <ListRow icon="create-outline" title={t('menu.rename')} onPress={() => open('rename')} />
        <ListRow
          icon="calendar-outline"
          title={t('neededBy.ask')}
          onPress={() => open('neededBy')}
        />
        <ListRow
          danger
          icon="trash-outline"
          title={t('menu.delete')}
          disabled={disabled}
          onPress={remove}
        />
      </ListGroup>
      <ErrorNotice error={deletion.error} />
      <OfflineReason />
    </Sheet>
  );
}

export function RenameSheet({ onClose }) {
  const { t } = useTranslation('comparisons');
  const { id, name } = useShownComparison();
  const update = useUpdateComparison(id);
  const form = useForm({
    schema: comparisonName,
    initialValues: { name },
    async onSubmit(input) {
      await update.mutateAsync(input);
      onClose();
      toast(t('saved'));
    },
  });
  return (
    <Sheet title={t('menu.rename')} footer={<SubmitButton form={form} />} onClose={onClose}>
      <Form form={form}>
        <TextField
          name="name"
          label={t('name')}
          placeholder={t('namePlaceholder')}
          autoFocus
          onSubmitEditing={form.submitForm}
        />
      </Form>
    </Sheet>
  );
}
