import { planOf, usualWeek, withPlan } from '@lukluk/domain/businesses/dayPlan';
import { dotted, periodsText } from '@lukluk/domain/catalog/wording';
import { weekOfHours } from '@lukluk/domain/time/openingHours';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../../components/form';
import { Badge, Button, Card, ListGroup, ListRow, Stack, Text } from '../../../components/kit';
import { useLanguage } from '../../../stores/preferences';
import { DaySheet } from './DaySheet';

function Periods({ periods }) {
  const { t } = useTranslation('businesses');
  const language = useLanguage();
  if (periods.length === 0) return <Badge label={t('hours.closed')} />;
  return (
    <Stack gap="none">
      {periods.map((period) => (
        <Text key={period.opens}>{periodsText(language, [period])}</Text>
      ))}
    </Stack>
  );
}

/** The week at a glance. Each day opens in a sheet, which leaves room for its times at any width. */
export function HoursField() {
  const { t } = useTranslation('businesses');
  const language = useLanguage();
  const [edited, setEdited] = useState(null);
  const nameOf = ({ weekday }) => t(`weekdays.${weekday}`, { ns: 'storefront' });
  const dayText = (day) =>
    dotted(nameOf(day), periodsText(language, day.periods) || t('hours.closed'));
  const { value: hours, onChange } = useFormField('hours', {
    label: t('hours.title'),
    show: (week) => (week.length > 0 ? weekOfHours(week).map(dayText).join('\n') : null),
  });

  function apply(weekdays, plan) {
    onChange(withPlan(hours, weekdays, plan));
    setEdited(null);
  }

  if (hours.length === 0) {
    return (
      <Card>
        <Text color="muted">{t('hours.notSet')}</Text>
        <Button
          variant="soft"
          icon="time-outline"
          label={t('hours.set')}
          onPress={() => onChange(usualWeek())}
        />
      </Card>
    );
  }
  return (
    <>
      <ListGroup>
        {weekOfHours(hours).map((day) => (
          <ListRow
            key={day.weekday}
            title={nameOf(day)}
            trailing={<Periods periods={day.periods} />}
            onPress={() => setEdited(day)}
          />
        ))}
        <Button small variant="ghost" label={t('hours.clear')} onPress={() => onChange([])} />
      </ListGroup>
      {edited && (
        <DaySheet
          title={nameOf(edited)}
          weekday={edited.weekday}
          plan={planOf(edited.periods)}
          onApply={apply}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}
