import { dotted } from '@lukluk/domain/catalog/wording';
import { formatVatu } from '@lukluk/domain/money/format';
import { lineAmount } from '@lukluk/domain/money/pricing';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import {
  Badge,
  Button,
  Checkbox,
  Input,
  makeStyles,
  Notice,
  Row,
  Stack,
  Text,
} from '../../../components/kit';
import { sumText } from '../../../components/quotes/RequestLine';
import { drawnOnlyInView } from '../../../platform/longRows';
import { readLine } from './replyValues';

function DealEnded({ regularPriceVt, isRegular, onUseRegular }) {
  const { t } = useTranslation('quotes');
  return (
    <Notice tone="dealSoft" message={t('reply.dealEnded', { price: regularPriceVt })}>
      {!isRegular && (
        <Button small variant="secondary" label={t('reply.useRegular')} onPress={onUseRegular} />
      )}
    </Notice>
  );
}

/**
 * The answer to one requested line. It takes its values as props and stays out of formik's context,
 * so that a key press draws one line again and not hundreds.
 */
export const ReplyLine = memo(function ReplyLine({
  name,
  requested,
  values,
  qtyError,
  priceError,
  registerInput,
  setFieldValue,
  setFieldTouched,
}) {
  const { t } = useTranslation('quotes');
  const styles = useStyles();
  const item = useNameOf()(requested);
  const { sku, dealEnded, regularPriceVt } = requested;
  const figures = readLine(values);

  const set = (field) => (value) => setFieldValue(`${name}.${field}`, value);
  const labelled = (field) => ({ label: field, 'aria-label': t('reply.ofItem', { field, item }) });
  const numberInput = (field) => ({
    ref: (input) => registerInput(`${name}.${field}`, input),
    inputMode: 'numeric',
    selectTextOnFocus: true,
    value: values[field],
    onChangeText: set(field),
    onBlur: () => setFieldTouched(`${name}.${field}`, true, false),
  });

  return (
    <Stack role="listitem" gap="sm" style={styles.line}>
      <Stack gap="none">
        <Text variant="strong">{item}</Text>
        <Text variant="small" color="muted">
          {dotted(
            t('items.requested', { sum: sumText(requested) }),
            sku && t('storefront:product.sku', { sku }),
          )}
        </Text>
      </Stack>
      {!requested.productId && <Badge label={t('items.marks.byName')} />}
      {values.available && dealEnded && (
        <DealEnded
          regularPriceVt={regularPriceVt}
          isRegular={figures?.unitPriceVt === regularPriceVt}
          onUseRegular={() => set('unitPriceVt')(String(regularPriceVt))}
        />
      )}
      {values.available && (
        <Row align="flex-start">
          <Input
            {...labelled(t('reply.qty'))}
            {...numberInput('qty')}
            error={qtyError}
            style={styles.quantity}
          />
          <Input
            {...labelled(t('reply.unitPrice'))}
            {...numberInput('unitPriceVt')}
            suffix="VT"
            error={priceError}
            style={styles.price}
          />
        </Row>
      )}
      <Row>
        <Checkbox
          {...labelled(t('reply.available'))}
          value={values.available}
          onChange={set('available')}
          style={styles.available}
        />
        {!values.available && <Badge tone="danger" label={t('items.marks.unavailable')} />}
        {values.available && figures && (
          <Text variant="subheading">{formatVatu(lineAmount(figures))}</Text>
        )}
      </Row>
    </Stack>
  );
});

const useStyles = makeStyles(({ colors, space }) => ({
  line: {
    ...drawnOnlyInView(170),
    padding: space.lg,
    paddingBottom: space.xs,
    marginTop: -1,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  quantity: { flex: 2 },
  price: { flex: 3 },
  available: { flex: 1 },
}));
