import { phaseAt } from '@lukluk/domain/deals/phases';
import { datesOf, quickPicks } from '@lukluk/domain/deals/planner/schedule';
import { formatShopTime, inShopTime } from '@lukluk/domain/time/shopTime';
import { useFormikContext } from 'formik';
import uniqBy from 'lodash/uniqBy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useForeignZoneName, usePeriodOf } from '../../../components/deals/hooks';
import { DateField, SwitchField, TimeField, useFormField } from '../../../components/form';
import {
  Card,
  Chip,
  ChipRow,
  Notice,
  Row,
  Section,
  Stack,
  useLayout,
} from '../../../components/kit';
import { serverNow } from '../../../stores/serverClock';
import { hasDates } from './dealValues';
import { RepeatFields } from './RepeatFields';

const Picks = memo(function Picks({ timezone, schedule, onChange }) {
  const { t } = useTranslation('planner');
  const picks = Object.entries(quickPicks(serverNow(), timezone));
  // On a Saturday, what is left of the week is its weekend.
  const distinct = uniqBy(picks, ([, { firstDay, lastDay }]) => firstDay + lastDay);
  return (
    <ChipRow>
      {distinct.map(([name, days]) => (
        <Chip
          key={name}
          label={t(`schedule.picks.${name}`)}
          selected={days.firstDay === schedule.firstDay && days.lastDay === schedule.lastDay}
          onPress={() => onChange({ ...schedule, ...days })}
        />
      ))}
    </ChipRow>
  );
});

function QuickPicks({ timezone }) {
  const { t } = useTranslation('planner');
  const periodOf = usePeriodOf(timezone);
  const { value: schedule, onChange } = useFormField('schedule', {
    label: t('schedule.heading'),
    show(held) {
      const dates = datesOf(held, timezone);
      return dates.startsAt && dates.endsAt && periodOf(dates);
    },
  });
  return <Picks {...{ timezone, schedule, onChange }} />;
}

function ZoneNotice({ timezone }) {
  const { t, i18n } = useTranslation('planner');
  const zone = useForeignZoneName(timezone);
  if (!zone) return null;
  const time = formatShopTime(inShopTime(serverNow(), timezone), 'dayAndTime', i18n.language);
  return <Notice icon="earth" message={t('schedule.zone', { zone, time })} />;
}

/** The day and, if wanted, the time from which the input's `instant` is made. */
function DayAndTime({ instant, day, time, hint }) {
  const { t } = useTranslation('planner');
  const { isWide } = useLayout();
  const { values, errors, errorText } = useFormikContext();
  // Pickers are never "left" as a text field is, so their fault shows at once.
  const fault = errors[instant];
  const error = fault && errorText(fault.code === 'invalid' ? { code: 'required' } : fault);
  return (
    <Row wrap align="flex-start" grow={isWide}>
      <DateField
        name={`schedule.${day}`}
        label={t(`schedule.${day}`)}
        hint={hint}
        error={error}
        style={styles.day}
      />
      {values.schedule.hasTimes && (
        <TimeField name={`schedule.${time}`} label={t(`schedule.${time}`)} />
      )}
    </Row>
  );
}

/** Not a reader of the form, so that typing elsewhere redraws only the fields. */
export const ScheduleFields = memo(function ScheduleFields({ timezone, schedule, repeats }) {
  const { t } = useTranslation('planner');
  const periodOf = usePeriodOf(timezone);
  const dates = datesOf(schedule, timezone);
  const period = hasDates(dates) && periodOf(dates);
  const phase = period && phaseAt(dates, serverNow());
  const Days = useLayout().isWide ? Row : Stack;
  return (
    <Section title={t('schedule.heading')} hint={t('schedule.hint')}>
      <Card gap="lg">
        <ZoneNotice timezone={timezone} />
        <QuickPicks timezone={timezone} />
        <Days gap="lg" align="stretch">
          <DayAndTime instant="startsAt" day="firstDay" time="startTime" />
          <DayAndTime
            instant="endsAt"
            day="lastDay"
            time="endTime"
            hint={schedule.hasTimes ? undefined : t('schedule.untilMidnight')}
          />
        </Days>
        <SwitchField name="schedule.hasTimes" label={t('schedule.hasTimes')} />
        {period && <Notice tone="neutral" icon="calendar" message={period} />}
        {phase === 'ended' && <Notice tone="warning" message={t('schedule.past')} />}
        <RepeatFields />
        {(phase === 'scheduled' || repeats) && (
          <SwitchField
            name="announced"
            label={t('schedule.announce')}
            hint={t('schedule.announceHint')}
          />
        )}
      </Card>
    </Section>
  );
});

// Any narrower, a date loses its year.
const styles = StyleSheet.create({ day: { flexGrow: 1, flexBasis: 180 } });
