import { vatModeOf } from '@lukluk/domain/money/vat';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Divider,
  Footnote,
  Icon,
  Row,
  Section,
  Stack,
  Text,
  Toggle,
} from '../../../components/kit';
import { firstFew } from './wording';

const EFFECTS = {
  added: { icon: 'add-circle', color: 'success' },
  shown: { icon: 'eye', color: 'warning' },
  hidden: { icon: 'eye-off', color: 'warning' },
};

const COUNTED_NOTES = {
  largePriceChanges: { icon: 'alert-circle', color: 'warning' },
  sheetsLeftOut: {},
  rowsLeftOut: {},
  roundedPrices: {},
  pricesOnRequest: {},
  createdWithoutStock: {},
};

function Fact({ icon = 'information-circle', color = 'muted', text, detail }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} color={color} />
      <Stack gap="xxs" grow>
        <Text variant={color === 'muted' ? 'small' : 'label'}>{text}</Text>
        {detail ? <Footnote>{detail}</Footnote> : null}
      </Stack>
    </Row>
  );
}

const together = (one, other) => ({
  count: one.count + other.count,
  names: [...one.names, ...other.names],
});

export function ShoppersCard({
  report: { shoppers, missing },
  hideMissing,
  disabled,
  onHideMissing,
}) {
  const { t } = useTranslation('imports');
  const effects = hideMissing
    ? { ...shoppers, hidden: together(shoppers.hidden, missing) }
    : shoppers;
  const felt = Object.keys(EFFECTS).filter((effect) => effects[effect].count > 0);
  return (
    <Card>
      <Section title={t('shoppers.title')} gap="sm">
        {felt.length === 0 && <Fact text={t('shoppers.same')} />}
        {felt.map((effect) => (
          <Fact
            key={effect}
            {...EFFECTS[effect]}
            text={t(`shoppers.${effect}`, { count: effects[effect].count })}
            detail={firstFew(t, effects[effect])}
          />
        ))}
      </Section>
      {missing.count > 0 && (
        <>
          <Divider />
          <Toggle
            label={t('shoppers.hideMissing', { count: missing.count })}
            hint={firstFew(t, missing)}
            value={hideMissing}
            disabled={disabled}
            onChange={onHideMissing}
          />
        </>
      )}
    </Card>
  );
}

/** What the import makes of the file's prices and stock. */
export function NotesCard({ report, business }) {
  const { t } = useTranslation('imports');
  const hasPrices = report.sheets.some(
    ({ leftOut, columns }) => !leftOut && columns.some(({ field }) => field === 'priceVt'),
  );
  const counts = {
    ...report,
    sheetsLeftOut: report.sheets.filter(({ leftOut }) => leftOut && leftOut !== 'empty').length,
    rowsLeftOut: report.skipped.reduce((sum, { count }) => sum + count, 0),
  };
  const notes = Object.entries(COUNTED_NOTES)
    .filter(([note]) => counts[note] > 0)
    .map(([note, look]) => ({ ...look, text: t(`notes.${note}`, { count: counts[note] }) }));
  if (!hasPrices) notes.push({ icon: 'alert-circle', color: 'warning', text: t('notes.noPrices') });
  else if (business.vatRegistered && report.created + report.updated > 0) {
    notes.push({ text: t(`preview.${vatModeOf(business)}`) });
  }
  if (notes.length === 0) return null;
  return (
    <Card>
      <Section title={t('notes.title')} gap="sm">
        {notes.map((note) => (
          <Fact key={note.text} {...note} />
        ))}
      </Section>
    </Card>
  );
}
