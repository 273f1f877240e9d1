import { OPTIONAL_ROWS, SKIPPED_ROWS } from '@lukluk/domain/imports/priceLists';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Footnote,
  Section,
  Sheet,
  Stack,
  Text,
  Toggle,
} from '../../../../components/kit';
import { toggled } from '../../../../utils/lists';
import { RowList } from '../ReportRows';
import { firstFew, rowName } from '../wording';

/** The rows that are not read as products, with a switch for each kind that could be. */
export function SkippedCard({
  report: { skipped },
  choices: { includeRows = [] },
  disabled,
  onChoose,
}) {
  const { t } = useTranslation('imports');
  const [isListing, setListing] = useState(false);
  const kinds = SKIPPED_ROWS.map((reason) => ({
    reason,
    ...skipped.find((kind) => kind.reason === reason),
  })).filter(({ reason, count }) => count || includeRows.includes(reason));
  if (kinds.length === 0) return null;

  const isOptional = ({ reason }) => OPTIONAL_ROWS.includes(reason);
  function titleOf({ reason, count }) {
    const title = t(`skipped.reasons.${reason}`);
    return count ? t('skipped.counted', { reason: title, rows: count }) : title;
  }
  const hintOf = ({ count, rows }) =>
    count ? firstFew(t, { count, names: rows.map(({ text }) => text) }, 1) : t('skipped.included');

  return (
    <Card>
      <Section
        title={t('skipped.title')}
        hint={kinds.some(isOptional) && t('skipped.hint')}
        gap="sm"
      >
        {kinds.map((kind) =>
          isOptional(kind) ? (
            <Toggle
              key={kind.reason}
              label={titleOf(kind)}
              hint={hintOf(kind)}
              value={includeRows.includes(kind.reason)}
              disabled={disabled}
              onChange={() => onChoose({ includeRows: toggled(includeRows, kind.reason) })}
            />
          ) : (
            <Stack key={kind.reason} gap="xxs">
              <Text variant="label">{titleOf(kind)}</Text>
              <Footnote>{hintOf(kind)}</Footnote>
            </Stack>
          ),
        )}
      </Section>
      {skipped.length > 0 && (
        <Button small variant="soft" label={t('skipped.see')} onPress={() => setListing(true)} />
      )}
      {isListing && (
        <Sheet title={t('skipped.title')} onClose={() => setListing(false)}>
          {skipped.map((kind) => (
            <RowList
              key={kind.reason}
              title={titleOf(kind)}
              rows={kind.rows}
              total={kind.count}
              describe={(row) => ({ title: rowName(t, row), subtitle: row.text })}
            />
          ))}
        </Sheet>
      )}
    </Card>
  );
}
