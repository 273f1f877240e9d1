import { optionLabel } from '@lukluk/domain/catalog/variants/wording';
import { dotted } from '@lukluk/domain/catalog/wording';
import pickBy from 'lodash/pickBy';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import {
  FormPart,
  NumberField,
  TextField,
  useFieldTraits,
  useFormField,
} from '../../../components/form';
import { isSameValue } from '../../../components/form/mergeEdits';
import {
  Card,
  Divider,
  Field,
  IconButton,
  makeStyles,
  Row,
  Stack,
  Text,
  useGradually,
  useLayout,
} from '../../../components/kit';
import { useLanguage } from '../../../stores/preferences';
import { TOUCH_SIZE } from '../../../theme/tokens';
import { OWN_FIELDS } from './groupValues';

const nameOf = ({ optionValues }) => optionValues.filter(Boolean).join(', ');

const sliceOfRow =
  (at) =>
  ({ values, errors, touched }) => [
    values.variants[at],
    pickBy(errors, (fault, path) => path.startsWith(`variants.${at}.`)),
    touched.variants?.[at],
  ];

const VariantRow = memo(function VariantRow({ row, at, optionNames, onRemove }) {
  const { t } = useTranslation('groups');
  const { isWide } = useLayout();
  const styles = useStyles();
  const { error } = useFormField(`variants.${at}.optionValues`);
  const name = nameOf(row) || t('variants.nth', { number: at + 1 });
  const field = (path, label) => ({
    name: `variants.${at}.${path}`,
    label,
    'aria-label': t('variants.field', { field: label, name }),
    hideLabel: isWide,
    grow: true,
  });
  const ownField = (path) => field(path, t(`inventory:fields.${path}`));

  const options = optionNames.map((option, place) => (
    <TextField key={place} {...field(`optionValues.${place}`, option)} />
  ));
  const numbers = ['priceVt', 'stock'].map((path) => (
    <NumberField key={path} {...ownField(path)} placeholder={t(`productList:blank.${path}`)} />
  ));
  const sku = <TextField {...ownField('sku')} autoCapitalize="characters" autoCorrect={false} />;
  const removal = (
    <IconButton
      icon="close"
      color="muted"
      label={t('variants.remove', { name })}
      disabled={!onRemove}
      onPress={() => onRemove(row)}
      style={!isWide && styles.underLabel}
    />
  );
  const lines = isWide ? (
    <Row align="flex-start">
      {options}
      {numbers}
      {sku}
      {removal}
    </Row>
  ) : (
    <Stack gap="sm">
      <Divider />
      <Row align="flex-start">
        {options}
        {removal}
      </Row>
      <Row align="flex-start">{numbers}</Row>
      <Row>{sku}</Row>
    </Stack>
  );
  return <Field error={error}>{lines}</Field>;
});

/** The list is one field: were rows joined by their place, a price could go to another variant. */
function useListTraits(form) {
  const { t } = useTranslation('groups');
  const isInBoth = (row) =>
    [form.values, form.initialValues].every(({ variants }) =>
      variants.some((other) => isSameValue(row, other)),
    );
  const lineOf = (row) =>
    dotted(
      nameOf(row),
      ...OWN_FIELDS.map(
        (path) => row[path] !== '' && `${t(`inventory:fields.${path}`)} ${row[path]}`,
      ),
    );
  useFieldTraits(form, 'variants', {
    label: t('variants.title'),
    governs: ['optionNames'],
    show: (rows) => rows.flatMap((row) => (isInBoth(row) ? [] : lineOf(row))).join('\n'),
  });
}

/** A table in a wide window, and a few lines for each variant on a phone. */
export function VariantRows({ form, priceHint }) {
  const { t } = useTranslation('groups');
  const styles = useStyles();
  const { isWide } = useLayout();
  const { value: rows, error, onChange } = useFormField('variants');
  const language = useLanguage();
  const { value: typedNames, error: optionsError } = useFormField('optionNames');
  const optionNames = useMemo(
    () => typedNames.map((name) => optionLabel(language, name)),
    [typedNames, language],
  );
  const headings = [...optionNames, ...OWN_FIELDS.map((path) => t(`inventory:fields.${path}`))];
  const remove = useLatestCallback((row) => onChange(rows.filter((other) => other !== row)));
  const drawn = useGradually(rows, { needsAll: form.submitCount > 0 && !form.isValid });
  useListTraits(form);

  return (
    <Card>
      <Field hint={[priceHint, t('variants.hint')].join(' ').trim()} error={error ?? optionsError}>
        <Text variant="heading">{t('productList:variants', { count: rows.length })}</Text>
      </Field>
      {isWide && (
        <Row aria-hidden style={styles.head}>
          {headings.map((heading, at) => (
            <Text key={at} variant="label" numberOfLines={1} grow>
              {heading}
            </Text>
          ))}
        </Row>
      )}
      <Stack gap={isWide ? 'sm' : 'lg'}>
        {drawn.map((row, at) => (
          <FormPart key={at} form={form} sliceOf={sliceOfRow(at)}>
            <VariantRow
              {...{ row, at, optionNames }}
              onRemove={rows.length > 1 ? remove : undefined}
            />
          </FormPart>
        ))}
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  head: { marginBottom: -space.sm, paddingRight: TOUCH_SIZE + space.sm },
  underLabel: { marginTop: space.xl },
}));
