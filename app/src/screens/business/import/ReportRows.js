import { dotted } from '@lukluk/domain/catalog/wording';
import { formatNumber, formatVatu } from '@lukluk/domain/money/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup, ListRow, Section, Text } from '../../../components/kit';
import { useErrorText } from '../../../i18n/errorText';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_STEP = 50;

/** The first `rows` of a `total`, a few at a time. `describe` gives each one's ListRow props. */
function RowList({ rows, total, describe, ...section }) {
  const { t } = useTranslation('imports');
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (total === 0) return null;
  return (
    <Section gap="sm" {...section}>
      <ListGroup>
        {rows.slice(0, shown).map((item) => (
          <ListRow key={item.row} {...describe(item)} />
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
        <Text variant="small" color="muted" align="center">
          {t('rows.andMore', { count: total - rows.length })}
        </Text>
      )}
    </Section>
  );
}

export function RefusedRows({ report }) {
  const { t } = useTranslation('imports');
  const errorText = useErrorText('imports');
  const cellOf = ({ field, value }) =>
    field && t('rows.cell', { field: t(`fields.${field}`), value });
  return (
    <RowList
      title={t('rows.refused')}
      hint={t('rows.refusedHint')}
      rows={report.errors}
      total={report.refused}
      describe={(error) => ({
        title: dotted(t('rows.row', { row: error.row }), cellOf(error)),
        subtitle: errorText(error),
      })}
    />
  );
}

function written(t, field, value) {
  if (field === 'priceVt') return value === null ? t('storefront:onRequest') : formatVatu(value);
  if (field === 'stock')
    return value === null ? t('inventory:products.notCounted') : formatNumber(value);
  if (field === 'visible') return t(value ? 'rows.yes' : 'rows.no');
  return value;
}

export function CreatedRows({ report }) {
  const { t } = useTranslation('imports');
  return (
    <RowList
      title={t('rows.created')}
      hint={report.newCategories > 0 && t('rows.newCategories', { count: report.newCategories })}
      rows={report.firstCreated}
      total={report.created}
      describe={({ name, sku, priceVt }) => ({
        title: name,
        subtitle: dotted(written(t, 'priceVt', priceVt), sku),
      })}
    />
  );
}

export function UpdatedRows({ report }) {
  const { t } = useTranslation('imports');

  const describeChange = ({ field, from, to }) =>
    t(from === null ? 'rows.addition' : 'rows.change', {
      field: t(`fields.${field}`),
      from: written(t, field, from),
      to: written(t, field, to),
    });

  return (
    <RowList
      title={t('rows.updated')}
      rows={report.firstUpdated}
      total={report.updated}
      describe={({ name, changes }) => ({
        title: name,
        subtitle: changes.map(describeChange).join('\n'),
      })}
    />
  );
}
