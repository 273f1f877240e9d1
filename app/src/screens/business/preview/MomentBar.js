import { formatShopTime } from '@lukluk/domain/time/shopTime';
import { calendarDate } from '@lukluk/domain/validation/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForeignZoneName } from '../../../components/deals/hooks';
import { MomentInput } from '../../../components/form';
import {
  Button,
  Icon,
  IconButton,
  makeStyles,
  Row,
  Sheet,
  Text,
  Touchable,
} from '../../../components/kit';

function MomentSheet({ initial, zoneName, onChange, onClose }) {
  const { t } = useTranslation('planner');
  const [day, setDay] = useState(initial.day);
  const [time, setTime] = useState(initial.time);
  function show() {
    onChange(`${day}T${time}`);
    onClose();
  }
  const isComplete = calendarDate.safeParse(day).success && Boolean(time);
  return (
    <Sheet
      title={t('preview.choose')}
      onClose={onClose}
      footer={<Button label={t('preview.show')} disabled={!isComplete} onPress={show} />}
    >
      <MomentInput mode="date" label={t('preview.day')} value={day} onChange={setDay} />
      <MomentInput
        mode="time"
        label={t('preview.time')}
        hint={zoneName}
        value={time}
        onChange={setTime}
      />
    </Sheet>
  );
}

/** Stays above the catalog and says which moment it shows. `onChange` gets "2027-01-11T09:00". */
export function MomentBar({ moment, onChange }) {
  const { t, i18n } = useTranslation('planner');
  const styles = useStyles();
  const [isChoosing, setChoosing] = useState(false);
  const zoneName = useForeignZoneName(moment.zoneName);
  const time = formatShopTime(moment, 'time', i18n.language);
  const day = formatShopTime(moment, 'weekdayAndDate', i18n.language);
  const step = (days) => () => onChange(`${moment.plus({ days }).toISODate()}T${time}`);

  return (
    <Row gap="none" justify="center" style={styles.bar}>
      <IconButton
        icon="chevron-back"
        color="card"
        label={t('preview.dayBefore')}
        onPress={step(-1)}
      />
      <Touchable
        accessibilityHint={t('preview.choose')}
        onPress={() => setChoosing(true)}
        style={styles.moment}
      >
        <Icon name="calendar" size={18} color="card" />
        <Text variant="strong" color="card" align="center" aria-live="polite" style={styles.words}>
          {`${day}, ${time}`}
          {zoneName && <Text variant="small" color="card">{`\n${zoneName}`}</Text>}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        color="card"
        label={t('preview.dayAfter')}
        onPress={step(1)}
      />
      {isChoosing && (
        <MomentSheet
          initial={{ day: moment.toISODate(), time }}
          zoneName={zoneName}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: { backgroundColor: colors.ink, paddingHorizontal: space.xs },
  moment: {
    flex: 1,
    maxWidth: 320,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  words: { flexShrink: 1 },
}));
