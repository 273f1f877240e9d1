import { readValues, valuesAt, withValue } from '@lukluk/domain/catalog/variants/combinations';
import { MAX_OPTIONS, MAX_VARIANTS } from '@lukluk/domain/catalog/variants/inputs';
import { usualOption } from '@lukluk/domain/catalog/variants/wording';
import { dotted } from '@lukluk/domain/catalog/wording';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/form';
import { Button, Card, IconButton, Input, Row } from '../../../components/kit';
import { newRowLike } from './groupValues';

const PROPOSED_OPTIONS = ['size', 'colour', 'type'];

function NewValues({ form: { values, setFieldValue }, at, option }) {
  const { t } = useTranslation('groups');
  const [typed, setTyped] = useState('');
  const variants = readValues(typed).reduce(
    (rows, value) => (rows.length > MAX_VARIANTS ? rows : withValue(rows, at, value, newRowLike)),
    values.variants,
  );
  const areTooMany = variants.length > MAX_VARIANTS;

  function add() {
    if (areTooMany || typed === '') return;
    setFieldValue('variants', variants);
    setTyped('');
  }

  return (
    <Input
      label={t('options.values', { option })}
      placeholder={t([`options.examples.${usualOption(option)}`, 'options.examples.other'])}
      hint={dotted(...valuesAt(values.variants, at)) || t('options.valuesHint')}
      error={areTooMany ? t('options.tooMany', { max: MAX_VARIANTS }) : undefined}
      value={typed}
      blurOnSubmit={false}
      onChangeText={setTyped}
      onSubmitEditing={add}
      onBlur={add}
      trailing={
        <IconButton
          icon="add"
          color="brandText"
          label={t('options.addTo', { option })}
          onPress={add}
        />
      }
    />
  );
}

/** What the variants differ by. A value that is typed here makes their rows. */
export function OptionFields({ form }) {
  const { t } = useTranslation('groups');
  const { values, setValues } = form;
  const { optionNames, variants } = values;
  const proposed = PROPOSED_OPTIONS.find((one) => !optionNames.map(usualOption).includes(one));

  const changeOptions = (names, changeValues) =>
    setValues({
      ...values,
      optionNames: names,
      variants: variants.map((row) => ({ ...row, optionValues: changeValues(row.optionValues) })),
    });
  const add = () =>
    changeOptions([...optionNames, t(`storefront:options.${proposed}`)], (texts) => [...texts, '']);
  function remove(at) {
    const without = (texts) => texts.filter((_, place) => place !== at);
    changeOptions(without(optionNames), without);
  }

  return (
    <>
      {optionNames.map((name, at) => {
        const label = t('productList:group.option', { number: at + 1 });
        const option = name.trim() || label;
        const removal = optionNames.length > 1 && (
          <IconButton
            icon="trash-outline"
            color="muted"
            label={t('options.remove', { option })}
            onPress={() => remove(at)}
          />
        );
        return (
          <Card key={at}>
            <TextField name={`optionNames.${at}`} label={label} trailing={removal} />
            <NewValues {...{ form, at, option }} />
          </Card>
        );
      })}
      {optionNames.length < MAX_OPTIONS && (
        <Row>
          <Button
            small
            variant="soft"
            icon="add"
            label={t('productList:group.addOption')}
            onPress={add}
          />
        </Row>
      )}
    </>
  );
}
