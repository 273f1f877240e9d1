import { dotted } from '@lukluk/domain/catalog/wording';
import { inShopTime, shopDate } from '@lukluk/domain/time/shopTime';
import { useTranslation } from 'react-i18next';
import { AmountField, DateField, TextField, useFormField } from '../../../components/form';
import { Card, Chip, Row, Section, Stack } from '../../../components/kit';
import { useServerNow } from '../../../services/clock';
import { dateInDays } from './replyValues';

const QUICK_VALIDITY_DAYS = [1, 7, 30];

function Validity({ shop }) {
  const { t } = useTranslation('quotes');
  const now = useServerNow();
  const { value, onChange } = useFormField('validUntil');
  const isAway = inShopTime(now, shop.timezone).offset !== -now.getTimezoneOffset();
  return (
    <Stack gap="sm">
      <DateField
        name="validUntil"
        label={t('reply.validUntil')}
        hint={t(isAway ? 'reply.validHintAway' : 'reply.validHint', { zone: shop.timezone })}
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
}

export function ReplyTerms({ request: { shop, deliveryMethod, deliveryAddress } }) {
  const { t } = useTranslation('quotes');
  return (
    <Section title={t('reply.terms')}>
      <Card gap="lg">
        <AmountField
          name="deliveryFeeVt"
          label={t('totals.deliveryFee')}
          hint={dotted(t(`delivery.${deliveryMethod}`), deliveryAddress)}
          selectTextOnFocus
        />
        <Validity shop={shop} />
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
