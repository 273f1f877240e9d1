import { dotted } from '@lukluk/domain/catalog/wording';
import { formatNumber, formatVatu } from '@lukluk/domain/money/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Footnote,
  ListGroup,
  ListRow,
  Section,
  Stack,
  Toggle,
} from '../../../components/kit';
import { useErrorText } from '../../../i18n/errorText';
import { fieldName, rowName } from './wording';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_STEP = 50;

/** The first `rows` of a `total`, a few at a time. `describe` gives each one's ListRow props. */
export function RowList({ rows, total, describe, ...section }) {
  const { t } = useTranslation('imports');
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (total === 0) return null;
  return (
    <Section gap="sm" {...section}>
      <ListGroup>
        {rows.slice(0, shown).map((item) => (
          <ListRow key={`${item.sheet} ${item.row}`} {...describe(item)} />
        ))}
        {shown < rows.length && (
          <Button
            small
            variant="ghost"
            label={t('actions.showMore')}
            onPress={() => setShown(shown + SHOWN_PER_STEP)}
          />
        )}
      </ListGroup>
      {shown >= rows.length && total > rows.length && (
        <Footnote align="center">{t('rows.andMore', { count: total - rows.length })}</Footnote>
      )}
    </Section>
  );
}

function FaultList(list) {
  const { t } = useTranslation('imports');
  const errorText = useErrorText('imports');
  const cellOf = ({ field, value }) =>
    field && t('rows.cell', { field: fieldName(t, field), value });
  const isAcrossSheets = ({ sheet, otherSheet }) => otherSheet && otherSheet !== sheet;
  return (
    <RowList
      {...list}
      describe={(fault) => ({
        title: dotted(rowName(t, fault), cellOf(fault)),
        subtitle: isAcrossSheets(fault) ? t('errors.conflicting_sheets', fault) : errorText(fault),
      })}
    />
  );
}

export function RefusedRows({ report: { errors, refused } }) {
  const { t } = useTranslation('imports');
  return (
    <FaultList
      title={t('rows.refused')}
      hint={t('rows.refusedHint')}
      rows={errors}
      total={refused}
    />
  );
}

export function WarnedRows({ report: { warnings, warned } }) {
  const { t } = useTranslation('imports');
  return (
    <FaultList
      title={t('rows.warned')}
      hint={t('rows.warnedHint')}
      rows={warnings}
      total={warned}
    />
  );
}

function written(t, field, value) {
  if (field === 'priceVt') return value === null ? t('storefront:onRequest') : formatVatu(value);
  if (field === 'stock')
    return value === null ? t('inventory:products.notCounted') : formatNumber(value);
  if (typeof value === 'boolean') return t(value ? 'rows.yes' : 'rows.no');
  return value ?? t('rows.none');
}

export function CreatedRows({ report }) {
  const { t } = useTranslation('imports');
  return (
    <RowList
      title={t('rows.created')}
      hint={['newCategories', 'newGroups']
        .flatMap((what) => (report[what] > 0 ? t(`rows.${what}`, { count: report[what] }) : []))
        .join(' ')}
      rows={report.firstCreated}
      total={report.created}
      describe={({ name, sku, priceVt }) => ({
        title: name,
        subtitle: dotted(written(t, 'priceVt', priceVt), sku),
      })}
    />
  );
}

const describeChanges =
  (t, keyOf) =>
  ({ name, changes }) => ({
    title: name,
    subtitle: changes
      .map(({ field, from, to }) =>
        t(keyOf(field, from), {
          field: fieldName(t, field),
          from: written(t, field, from),
          to: written(t, field, to),
        }),
      )
      .join('\n'),
  });

// A null price is on request, and a null stock is not counted: those are changed, not added.
const isAddition = (field, from) => from === null && !['priceVt', 'stock'].includes(field);

export function UpdatedRows({ report: { firstUpdated, updated } }) {
  const { t } = useTranslation('imports');
  const startsWithPrice = firstUpdated[0]?.changes.some(({ field }) => field === 'priceVt');
  return (
    <RowList
      title={t('rows.updated')}
      hint={updated > 1 && startsWithPrice && t('rows.updatedHint')}
      rows={firstUpdated}
      total={updated}
      describe={describeChanges(t, (field, from) =>
        isAddition(field, from) ? 'rows.addition' : 'rows.change',
      )}
    />
  );
}

/** What the file says as it did last time, and the owner has changed since. */
export function KeptRows({ report, choices: { overwriteEdits = false }, disabled, onChoose }) {
  const { t } = useTranslation('imports');
  if (report.keptEdits === 0 && !overwriteEdits) return null;
  return (
    <Stack gap="sm">
      <RowList
        title={t('rows.kept')}
        hint={t('rows.keptHint')}
        rows={report.firstKept}
        total={report.keptEdits}
        describe={describeChanges(t, () => 'rows.keptChange')}
      />
      <Toggle
        label={t('rows.overwrite')}
        value={overwriteEdits}
        disabled={disabled}
        onChange={(isOn) => onChoose({ overwriteEdits: isOn })}
      />
    </Stack>
  );
}
