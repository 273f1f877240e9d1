import { dateInDays } from '@lukluk/domain/quotes/quotations';
import { isAwayFrom, shopDate } from '@lukluk/domain/time/shopTime';
import { calendarDate } from '@lukluk/domain/validation/fields';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentInput, TextField, useFormField } from '../../../../components/form';
import { Checkbox, Chip, Row, Stack } from '../../../../components/kit';
import { useShopTimeText } from '../../../../components/quotes/hooks';
import { useServerNow } from '../../../../services/clock';
import { useReplyFacts } from '../../../../services/inbox';

const QUICK_VALIDITY_DAYS = [1, 7, 30];

/** Memoised, since time-zone arithmetic is too slow to repeat at each key press. */
const Validity = memo(function Validity({ shop, value, error, onChange }) {
  const { t } = useTranslation('desk');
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
      <Row wrap gap="xs">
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

function PartChoice({ request }) {
  const { t } = useTranslation('desk');
  const label = t('reply.allowsPart');
  const { value, onChange } = useFormField('allowsPart', { label });
  const lastChoice = useReplyFacts(request).data?.allowsPart ?? true;
  const extras = useFormField('extras').value;
  if (request.lines.length + extras.length === 1) return null;
  return <Checkbox label={label} value={value ?? lastChoice} onChange={onChange} />;
}

/** The terms of a reply that leave its total alone. */
export const ReplyTerms = memo(function ReplyTerms({ request }) {
  const { t } = useTranslation('desk');
  const timeText = useShopTimeText(request.shop);
  const validUntil = useFormField('validUntil', {
    label: t('reply.validUntil'),
    show: (date) => date && timeText(date, 'date'),
  });
  return (
    <>
      <PartChoice request={request} />
      <Validity shop={request.shop} {...validUntil} />
      <TextField
        multiline
        name="message"
        label={t('reply.message')}
        placeholder={t('reply.messagePlaceholder')}
      />
    </>
  );
});
