import { dotted } from '@lukluk/domain/catalog/wording';
import { dateInDays } from '@lukluk/domain/quotes/quotations';
import { isAwayFrom, shopDate } from '@lukluk/domain/time/shopTime';
import { calendarDate } from '@lukluk/domain/validation/fields';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField, MomentInput, TextField, useFormField } from '../../../components/form';
import { Card, Chip, Row, Section, Stack } from '../../../components/kit';
import { useShopTimeText } from '../../../components/quotes/hooks';
import { useServerNow } from '../../../services/clock';

const QUICK_VALIDITY_DAYS = [1, 7, 30];

/** Memoised, since time-zone arithmetic is too slow to repeat at each key press. */
const Validity = memo(function Validity({ shop, value, error, onChange }) {
  const { t } = useTranslation('quotes');
  const now = useServerNow();
  const timeText = useShopTimeText(shop);
  const isAway = isAwayFrom(shop.timezone, now);
  // Browsers write the date in an order of their own, so the hint spells it out.
  const hint = t(isAway ? 'reply.validHintAway' : 'reply.validHint', {
    lastDay: timeText(value, 'date'),
    zone: shop.timezone,
  });
  return (
    <Stack gap="sm">
      <MomentInput
        mode="date"
        value={value}
        error={error}
        onChange={onChange}
        label={t('reply.validUntil')}
        hint={calendarDate.safeParse(value).success && hint}
        min={shopDate(now, shop.timezone)}
      />
      <Row wrap>
        {QUICK_VALIDITY_DAYS.map((days) => {
          const date = dateInDays(days, shop, now);
          return (
            <Chip
              key={days}
              label={t('reply.days', { count: days })}
              selected={value === date}
              onPress={() => onChange(date)}
            />
          );
        })}
      </Row>
    </Stack>
  );
});

export function ReplyTerms({ request: { shop, deliveryMethod, deliveryAddress } }) {
  const { t } = useTranslation('quotes');
  const timeText = useShopTimeText(shop);
  const validUntil = useFormField('validUntil', {
    label: t('reply.validUntil'),
    show: (date) => date && timeText(date, 'date'),
  });
  return (
    <Section title={t('reply.terms')}>
      <Card gap="lg">
        <AmountField
          name="deliveryFeeVt"
          label={t('totals.deliveryFee')}
          hint={dotted(t(`delivery.${deliveryMethod}`), deliveryAddress)}
          selectTextOnFocus
        />
        <Validity shop={shop} {...validUntil} />
        <TextField
          multiline
          name="message"
          label={t('reply.message')}
          placeholder={t('reply.messagePlaceholder')}
        />
      </Card>
    </Section>
  );
}
