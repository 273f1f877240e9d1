import { dotted } from '@lukluk/domain/catalog/wording';
import { formatNumber } from '@lukluk/domain/money/format';
import { detailRemarks } from '@lukluk/domain/quotes/wording';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Checkbox,
  Footnote,
  IconButton,
  makeStyles,
  Row,
  Text,
  Touchable,
} from '../../../../components/kit';
import { onUpOrDown } from '../../../../platform/shortcuts';
import { drawnOnlyInView } from '../../../../platform/longRows';
import { readDetails } from '../reply/lineValues';
import { useLine } from '../reply/useLine';
import { CELL_HEIGHT, FigureCell } from './Cell';
import { columns } from './columns';
import { OfferCell } from './OfferCell';

const Column = ({ name, style, ...props }) => (
  <View role="cell" style={[columns[name], style]} {...props} />
);

function Stock({ line: { stock, isShort } }) {
  if (isShort) return <Badge tone="warning" label={formatNumber(stock)} />;
  return <Footnote>{stock === null ? '–' : formatNumber(stock)}</Footnote>;
}

/** What only some lines have, under their figures. */
function Remarks({ line: { isLate, endedDeal, errors, titleOf }, values }) {
  const { t, i18n } = useTranslation('desk');
  const styles = useStyles();
  const faults = Object.entries(errors);
  const remarks = detailRemarks(i18n.language, readDetails(values)).filter(
    ({ name }) => !(name in columns),
  );
  if (remarks.length === 0 && !isLate && !endedDeal && faults.length === 0) return null;
  return (
    <View role="cell" style={styles.remarks}>
      {remarks.map(({ name, text }) => (
        <Text key={name} variant="small">
          {text}
        </Text>
      ))}
      {isLate && (
        <Text variant="small" color="warning" align="right">
          {t('line.late')}
        </Text>
      )}
      {endedDeal && (
        <Row wrap>
          <Text variant="small" color="dealText">
            {endedDeal.message}
          </Text>
          {!endedDeal.isDropped && (
            <Touchable onPress={endedDeal.drop}>
              <Text variant="label" color="brandText">
                {t('line.useRegular')}
              </Text>
            </Touchable>
          )}
        </Row>
      )}
      {faults.map(([field, error]) => (
        <Text key={field} role="alert" variant="small" color="danger" align="right">
          {dotted(titleOf(field), error)}
        </Text>
      ))}
    </View>
  );
}

/** A ReplyRow in the table. As with a phone's card, a key press draws only its own line again. */
export const LineRow = memo(function LineRow({ onOpen, ...row }) {
  const { t } = useTranslation('desk');
  const styles = useStyles();
  const { index, values, requested, actions, inputs } = row;
  const line = useLine(row);
  const waits = values.available && Number(values.readyInDays) > 0;

  const figure = (field, { unit, ...props } = {}) => (
    <Column name={field}>
      {values.available && (
        <FigureCell
          {...line.numberInput(field)}
          isInvalid={line.errors[field]}
          onKeyPress={onUpOrDown((step) => inputs.focusNext(index, field, step))}
          onSubmitEditing={() => inputs.focusNext(index, field, 1)}
          {...props}
        />
      )}
      {unit && (
        <Text aria-hidden variant="label" color="warning" style={styles.unit}>
          {unit}
        </Text>
      )}
    </Column>
  );

  return (
    <View role="row" style={styles.line}>
      <View style={[columns.row, styles.figures]}>
        <Column name="available">
          {requested ? (
            <Checkbox
              hideLabel
              label={line.labelOf('available')}
              value={values.available}
              onChange={line.set('available')}
              style={styles.control}
            />
          ) : (
            <IconButton
              icon="close"
              color="muted"
              label={line.labelOf('remove')}
              onPress={() => {
                actions.remove(index);
                inputs.focusSoon(index, 'qty', 'newItem');
              }}
              style={styles.control}
            />
          )}
        </Column>
        <Column name="asked" style={styles.words}>
          {requested && (
            <Text color={values.available ? 'ink' : 'muted'} style={styles.asked}>
              {`${formatNumber(requested.qty)} × ${line.name}`}
            </Text>
          )}
        </Column>
        <Column name="offered" style={styles.words}>
          <OfferCell row={row} line={line} onSearch={() => onOpen({ index, from: 'item' })} />
        </Column>
        <Column name="stock">
          <Stock line={line} />
        </Column>
        {figure('qty')}
        {figure('unitPriceVt')}
        {figure('readyInDays', {
          placeholder: t('table.now'),
          ...(waits && { unit: t('table.days'), style: styles.waits }),
        })}
        <Column name="amount">
          {line.amountVt !== undefined && (
            <Text variant="strong">{formatNumber(line.amountVt)}</Text>
          )}
        </Column>
        <Column name="more">
          <IconButton
            ref={(button) => inputs.register(index, 'more', button)}
            icon="ellipsis-horizontal"
            color="muted"
            label={line.labelOf('more')}
            onPress={() => onOpen({ index, from: 'more' })}
            style={styles.control}
          />
        </Column>
      </View>
      <Remarks line={line} values={values} />
    </View>
  );
});

const useStyles = makeStyles(({ colors, space }) => ({
  line: { ...drawnOnlyInView(44), borderTopWidth: 1, borderColor: colors.line },
  figures: { minHeight: CELL_HEIGHT + space.sm },
  control: { marginVertical: -1, outlineOffset: -4 },
  words: { paddingVertical: 1.5 },
  asked: { fontSize: 14, lineHeight: 18 },
  waits: {
    paddingLeft: 0,
    paddingRight: 22,
    color: colors.warning,
    backgroundColor: colors.warningSoft,
    fontWeight: '700',
  },
  unit: { position: 'absolute', right: 9, lineHeight: CELL_HEIGHT, pointerEvents: 'none' },
  remarks: { paddingLeft: 42, paddingRight: 44, paddingBottom: space.xs },
}));
