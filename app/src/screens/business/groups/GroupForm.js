import { newGroup } from '@lukluk/domain/catalog/variants/inputs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Form, SubmitButton, useForm } from '../../../components/form';
import { NameFields } from '../../../components/inventory/NameFields';
import { usePriceHint } from '../../../components/inventory/usePriceHint';
import {
  Button,
  Card,
  Column,
  Columns,
  confirm,
  ErrorNotice,
  FooterActions,
  Screen,
  toast,
} from '../../../components/kit';
import { useDissolveGroup } from '../../../services/groups';
import { toInput, valuesOf } from './groupValues';
import { OptionFields } from './OptionFields';
import { VariantRows } from './VariantRows';

function Ungroup({ businessId, groupId, onDone }) {
  const { t } = useTranslation('groups', { keyPrefix: 'ungroup' });
  const dissolve = useDissolveGroup(businessId, groupId);
  async function ask() {
    const question = { title: t('question'), message: t('message'), confirmLabel: t('label') };
    if (await confirm(question)) dissolve.mutate(undefined, { onSuccess: () => onDone(t('done')) });
  }
  return (
    <>
      <ErrorNotice error={dissolve.error} />
      <Button
        small
        needsNetwork
        variant="secondary"
        label={t('label')}
        busy={dissolve.isPending}
        onPress={ask}
      />
    </>
  );
}

/** The form of `group`, which has no `id` until it is saved. `save` is the mutation for its input. */
export function GroupForm({ business, group, draftKey, save }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const priceHint = usePriceHint(business);

  function leave(message) {
    toast(message);
    if (navigation.isFocused()) navigation.goBack();
  }

  const form = useForm({
    schema: newGroup,
    initialValues: valuesOf(group),
    version: group.version,
    valuesOf,
    toInput,
    draftKey,
    namespace: 'groups',
    async onSubmit(input) {
      const saved = await save.mutateAsync(input);
      leave(t('saved'));
      return saved;
    },
  });

  function leaveUngrouped(message) {
    form.draft.discard();
    leave(message);
  }

  return (
    <Screen
      title={t('variants.title')}
      width="wide"
      footer={
        <FooterActions>
          <SubmitButton form={form} />
        </FooterActions>
      }
    >
      <Form form={form}>
        <Columns>
          <Column share={2}>
            <Card gap="lg">
              <NameFields />
            </Card>
            <OptionFields form={form} />
          </Column>
          <Column share={5}>
            <VariantRows form={form} priceHint={priceHint} />
            {group.id && (
              <Ungroup businessId={business.id} groupId={group.id} onDone={leaveUngrouped} />
            )}
          </Column>
        </Columns>
      </Form>
    </Screen>
  );
}
