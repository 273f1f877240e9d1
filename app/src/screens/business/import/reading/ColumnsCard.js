import { dotted } from '@lukluk/domain/catalog/wording';
import { IMPORT_FIELDS } from '@lukluk/domain/imports/priceLists';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Footnote,
  Icon,
  Notice,
  OfflineReason,
  Row,
  Section,
  Select,
  Sheet,
  Text,
} from '../../../../components/kit';
import { useErrorText } from '../../../../i18n/errorText';
import { fieldName, firstFew } from '../wording';

const MOST_PRICES_OFFERED = 3;

const isUsed = ({ heading, example }) => heading || example;

/** Choices are gathered and sent together, since each new preview uploads the file again. */
function ColumnsSheet({ columns, onChoose, onClose }) {
  const { t } = useTranslation('imports');
  const [fields, setFields] = useState(columns.map(({ field }) => field));
  const options = [null, ...IMPORT_FIELDS].map((value) => ({
    value,
    label: fieldName(t, value ?? 'none'),
  }));

  // A field has one column, so it leaves the one that had it.
  function assign(field, place) {
    const freed = fields.map((other) => (other === field ? null : other));
    setFields(freed.map((other, index) => (index === place ? field : other)));
  }

  const footer = (
    <>
      <OfflineReason />
      <Button needsNetwork label={t('columns.apply')} onPress={() => onChoose(fields)} />
    </>
  );
  return (
    <Sheet title={t('columns.question')} onClose={onClose} footer={footer}>
      {columns.filter(isUsed).map(({ place, title, example, reason }) => (
        <Select
          key={place}
          label={title}
          hint={dotted(
            example && t('columns.example', { example }),
            reason && t(`columns.reasons.${reason}`),
          )}
          options={options}
          value={fields[place]}
          onChange={(field) => assign(field, place)}
        />
      ))}
    </Sheet>
  );
}

/** How the columns of some sheets are read. `onChoose` gets the field of each, once corrected. */
function ColumnsCard({ title, hint, sheet, disabled, onChoose }) {
  const { t } = useTranslation('imports');
  const errorText = useErrorText('imports');
  const [isChoosing, setChoosing] = useState(false);
  const columns = sheet.columns.map((column, place) => ({
    ...column,
    place,
    title: column.heading || t('columns.untitled', { number: place + 1 }),
  }));
  const unread = columns.filter(
    ({ field, example, reason }) => !field && example && reason !== 'helper',
  );

  function choose(fields) {
    setChoosing(false);
    onChoose(fields);
  }

  const offered = (sheet.question?.priceColumns ?? []).slice(0, MOST_PRICES_OFFERED);
  const choosePrice = (chosen) =>
    onChoose(columns.map(({ place, field }) => (place === chosen ? 'priceVt' : field)));

  return (
    <Card>
      <Section title={title} hint={hint} gap="sm">
        {columns
          .filter(({ field }) => field)
          .map((column) => (
            <Row key={column.place}>
              <Text variant="small" grow>
                {column.title}
              </Text>
              <Icon name="arrow-forward" size={14} color="muted" />
              <Text variant="label" color="brandText" grow>
                {fieldName(t, column.field)}
              </Text>
            </Row>
          ))}
        {unread.length > 0 && (
          <Footnote>
            {t('columns.notRead', { headings: dotted(...unread.map((column) => column.title)) })}
          </Footnote>
        )}
      </Section>
      {sheet.question && <Notice tone="warning" message={errorText(sheet.question)} />}
      {offered.map((place) => (
        <Button
          key={place}
          small
          needsNetwork
          variant={sheet.question.code === 'no_price_column' ? 'secondary' : 'primary'}
          label={t('columns.isPrice', columns[place])}
          disabled={disabled}
          onPress={() => choosePrice(place)}
        />
      ))}
      <Button
        small
        variant={sheet.question && offered.length === 0 ? 'primary' : 'soft'}
        label={t('columns.choose')}
        disabled={disabled}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <ColumnsSheet columns={columns} onChoose={choose} onClose={() => setChoosing(false)} />
      )}
    </Card>
  );
}

/** One card for the sheets that have the same headings. */
export function ColumnsCards({
  report: { sheets, usesEarlierChoices },
  choices,
  disabled,
  onChoose,
}) {
  const { t } = useTranslation('imports');
  const read = sheets.filter(({ leftOut }) => !leftOut);
  const headingsOf = ({ columns }) => columns.map(({ heading }) => heading).join('\n');
  const layouts = [...new Set(read.map(headingsOf))];

  return layouts.map((headings) => {
    const alike = read.filter((sheet) => headingsOf(sheet) === headings);
    const names = firstFew(t, { names: alike.map(({ name }) => name) });
    function choose(fields) {
      const chosen = Object.fromEntries(alike.map(({ number }) => [number, fields]));
      onChoose({ sheetColumns: { ...choices.sheetColumns, ...chosen } });
    }
    return (
      <ColumnsCard
        key={headings}
        title={layouts.length > 1 ? t('columns.ofSheets', { sheets: names }) : t('columns.title')}
        hint={usesEarlierChoices && !choices.sheetColumns && t('columns.asBefore')}
        sheet={alike.find(({ question }) => question) ?? alike[0]}
        disabled={disabled}
        onChoose={choose}
      />
    );
  });
}
