import { formatNumber, formatVatu } from '@lukluk/domain/money/format';
import { documentTotals } from '@lukluk/domain/money/pricing';
import { vatLabel } from '@lukluk/domain/quotes/wording';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormField } from '../../../../components/form';
import { Field, Row, Stack, Text } from '../../../../components/kit';
import { useLanguage } from '../../../../stores/preferences';
import { FigureCell } from './Cell';

const Figure = ({ label, figure, variant }) => (
  <Row style={styles.row}>
    <Text variant={variant && 'subheading'} grow>
      {label}
    </Text>
    <Text variant={variant}>{figure}</Text>
  </Row>
);

/** Its children follow the input. */
function TypedFigure({ name, label, inputMode, style, children }) {
  const { value, error, onChange, onBlur } = useFormField(name, { label });
  return (
    <Field error={error}>
      <Row>
        <Text grow={!children}>{label}</Text>
        <FigureCell
          selectTextOnFocus
          aria-label={label}
          placeholder="0"
          isInvalid={error}
          onChangeText={onChange}
          {...{ value, inputMode, onBlur, style }}
        />
        {children}
      </Row>
    </Field>
  );
}

/** The totals of a reply, with its discount and delivery fee typed in their places. */
export function Reckoning({ soFar, vatSetup }) {
  const { t } = useTranslation('desk');
  const language = useLanguage();
  const { goodsVt, discountVt, vatVt, totalVt } = documentTotals(soFar, vatSetup);
  return (
    <Stack gap="xs">
      <Figure label={t('table.title')} figure={formatNumber(goodsVt)} />
      <TypedFigure
        name="discountPercent"
        label={t('reply.discount')}
        inputMode="decimal"
        style={styles.percent}
      >
        <Text grow>%</Text>
        {discountVt > 0 && <Text>−{formatNumber(discountVt)}</Text>}
      </TypedFigure>
      <TypedFigure
        name="deliveryFeeVt"
        label={t('reply.deliveryFee')}
        inputMode="numeric"
        style={styles.fee}
      />
      <Figure label={vatLabel(language, vatSetup)} figure={formatNumber(vatVt)} />
      <Figure variant="price" label={t('quotes:totals.total')} figure={formatVatu(totalVt)} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 28 },
  percent: { width: 60 },
  fee: { width: 96 },
});
