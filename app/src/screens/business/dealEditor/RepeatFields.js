import { repeat } from '@lukluk/domain/deals/planner/inputs';
import { REPEAT_UNITS, repeatsOf } from '@lukluk/domain/deals/planner/repeats';
import { periodText } from '@lukluk/domain/deals/wording';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { NumberField, SegmentedField } from '../../../components/form';
import { Notice } from '../../../components/kit';
import { useLanguage } from '../../../stores/preferences';
import { serverNow } from '../../../stores/serverClock';
import { hasDates, ONCE } from './dealValues';
import { useTypedDeal } from './TypedDeal';

const MOST_LISTED = 4;

function CopyDates() {
  const { t } = useTranslation('planner');
  const language = useLanguage();
  const {
    business: { timezone },
    stored,
    input,
  } = useTypedDeal();
  const { values, initialValues } = useFormikContext();
  const { data: wanted } = repeat.safeParse(input.repeat);
  if (!wanted || !hasDates(input)) return null;
  const deal = stored && values.schedule === initialValues.schedule ? stored : input;
  const periods = repeatsOf(deal, wanted, timezone);
  const inWords = (dates) => periodText(dates, { language, timezone, now: serverNow() });
  const lines =
    periods.length > MOST_LISTED
      ? [...periods.slice(0, 2).map(inWords), '…', inWords(periods.at(-1))]
      : periods.map(inWords);
  return (
    <Notice
      tone="neutral"
      icon="copy-outline"
      title={t('repeat.copies', { count: periods.length })}
      message={lines.join('\n')}
    />
  );
}

export function RepeatFields() {
  const { t } = useTranslation('planner');
  const { input } = useTypedDeal();
  return (
    <>
      <SegmentedField
        name="repeat.every"
        label={t('repeat.label')}
        options={[ONCE, ...REPEAT_UNITS].map((value) => ({
          value,
          label: t(`repeat.every.${value}`),
        }))}
      />
      {input.repeat && <NumberField name="repeat.times" label={t('repeat.times')} />}
      <CopyDates />
    </>
  );
}
