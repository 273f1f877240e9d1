import { ALL_DAYS, dayPlan, WORKING_DAYS } from '@lukluk/domain/businesses/dayPlan';
import { useTranslation } from 'react-i18next';
import { Form, SegmentedField, SwitchField, TimeField, useForm } from '../../../components/form';
import { Button, Field, Row, Sheet } from '../../../components/kit';

function TimePair({ from, to, hint }) {
  const { t } = useTranslation('businesses');
  return (
    <Field hint={hint}>
      <Row align="flex-start">
        <TimeField grow name={from} label={t(`hours.${from}`)} />
        <TimeField grow name={to} label={t(`hours.${to}`)} />
      </Row>
    </Field>
  );
}

/** Edits one day's `plan`, and calls `onApply(weekdays, plan)` for the days that it is copied to. */
export function DaySheet({ title, weekday, plan, onApply, onClose }) {
  const { t } = useTranslation('businesses');
  const targets = { day: [weekday], working: [weekday, ...WORKING_DAYS], all: ALL_DAYS };
  const form = useForm({
    schema: dayPlan,
    initialValues: { ...plan, target: 'day' },
    onSubmit: (changed, { target }) => onApply(targets[target], changed),
  });
  const { isOpen, hasBreak, opens, closes } = form.values;
  const targetOptions = Object.keys(targets).map((value) => ({
    value,
    label: t(`hours.targets.${value}`),
  }));

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('actions.done')} onPress={form.submitForm} />}
    >
      <Form form={form} gap="md">
        <SwitchField name="isOpen" label={t('hours.open')} />
        {isOpen && (
          <>
            <TimePair
              from="opens"
              to="closes"
              hint={t(closes && closes < opens ? 'hours.overnightHint' : 'hours.allDayHint')}
            />
            <SwitchField name="hasBreak" label={t('hours.break')} />
            {hasBreak && <TimePair from="breakStarts" to="breakEnds" />}
          </>
        )}
        <SegmentedField name="target" label={t('hours.copyTo')} options={targetOptions} />
      </Form>
    </Sheet>
  );
}
