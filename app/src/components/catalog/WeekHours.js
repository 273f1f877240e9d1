import { periodsText } from '@lukluk/domain/catalog/wording';
import { weekOfHours } from '@lukluk/domain/time/openingHours';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../stores/preferences';
import { makeStyles, Row, Text } from '../kit';
import { useOpeningStatus } from './hooks';

/** A shop's week, with today marked. */
export function WeekHours({ shop }) {
  const { t } = useTranslation('storefront');
  const styles = useStyles();
  const language = useLanguage();
  const status = useOpeningStatus(shop);
  if (status.state === 'unset') return <Text color="muted">{t('hours.unset')}</Text>;
  return (
    <View role="list">
      {weekOfHours(shop.hours).map(({ weekday, periods }) => {
        const isToday = weekday === status.weekday;
        const text = isToday ? { variant: 'strong', color: 'brandText' } : {};
        return (
          <Row key={weekday} role="listitem" style={[styles.day, isToday && styles.today]}>
            <Text {...text}>{t(`weekdays.${weekday}`)}</Text>
            <Text color={periods.length > 0 ? 'ink' : 'muted'} {...text} align="right" grow>
              {periodsText(language, periods) || t('hours.closed')}
            </Text>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  day: { marginHorizontal: -space.sm, paddingHorizontal: space.sm, paddingVertical: 5 },
  today: { backgroundColor: colors.brandSoft, borderRadius: radius.sm },
}));
