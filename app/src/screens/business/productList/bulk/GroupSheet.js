import { MAX_OPTIONS, newGroup } from '@lukluk/domain/catalog/variants/inputs';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../../components/catalog/hooks';
import { Form, SubmitButton, TextField, useForm, useFormField } from '../../../../components/form';
import { NameFields } from '../../../../components/inventory/NameFields';
import {
  Button,
  Divider,
  Field,
  hasContent,
  QueryPlaceholder,
  Row,
  Sheet,
  Text,
} from '../../../../components/kit';
import { useCreateGroups, useGroupProposal } from '../../../../services/changes';

const valuesOf = ({ nameEn, nameFr, optionNames = [], variants = [] } = {}) => ({
  nameEn: nameEn ?? '',
  nameFr: nameFr ?? '',
  optionNames,
  variants,
});

/** The fields of a list of texts at `name`, one for each option, side by side. */
function OptionRow({ name, label, labels }) {
  const { error } = useFormField(name);
  return (
    <Field label={label} error={error}>
      <Row align="flex-start">
        {labels.map((option, at) => (
          <TextField
            key={at}
            grow
            hideLabel
            name={`${name}.${at}`}
            label={`${label}: ${option}`}
            placeholder={option}
          />
        ))}
      </Row>
    </Field>
  );
}

function GroupFields({ form: { values, setValues } }) {
  const { t } = useTranslation('productList');
  const nameOf = useNameOf();
  const { optionNames, variants } = values;
  const numbered = optionNames.map((_, at) => t('group.option', { number: at + 1 }));
  const changeOptions = (change) => () =>
    setValues({
      ...values,
      optionNames: change(optionNames),
      variants: variants.map((variant) => ({
        ...variant,
        optionValues: change(variant.optionValues),
      })),
    });

  return (
    <>
      <Text color="muted">{t('group.about', { count: variants.length })}</Text>
      <NameFields />
      <OptionRow name="optionNames" label={t('group.options')} labels={numbered} />
      <Row wrap>
        {optionNames.length < MAX_OPTIONS && (
          <Button
            small
            variant="soft"
            icon="add"
            label={t('group.addOption')}
            onPress={changeOptions((texts) => [...texts, ''])}
          />
        )}
        {optionNames.length > 1 && (
          <Button
            small
            variant="ghost"
            label={t('group.removeOption')}
            onPress={changeOptions((texts) => texts.slice(0, -1))}
          />
        )}
      </Row>
      <Divider />
      {variants.map((variant, at) => (
        <OptionRow
          key={variant.productId}
          name={`variants.${at}.optionValues`}
          label={nameOf(variant)}
          labels={optionNames.map((option, place) => option || numbered[place])}
        />
      ))}
    </>
  );
}

/** Starts from the name and the options that the products' own names suggest. */
export function GroupSheet({ business, selection: { ids }, onDone, onClose }) {
  const { t } = useTranslation('productList');
  const proposal = useGroupProposal(business.id, ids);
  const create = useCreateGroups(business.id);
  const form = useForm({
    schema: newGroup,
    initialValues: valuesOf(proposal.data),
    namespace: 'inventory',
    onSubmit: async (group) => onDone((await create.mutateAsync({ groups: [group] })).change),
  });
  const isReady = hasContent(proposal);
  return (
    <Sheet
      title={t('edits.group')}
      footer={
        isReady && <SubmitButton form={form} label={t('confirm.group', { count: ids.length })} />
      }
      onClose={onClose}
    >
      {isReady ? (
        <Form form={form}>
          <GroupFields form={form} />
        </Form>
      ) : (
        <QueryPlaceholder query={proposal} />
      )}
    </Sheet>
  );
}
