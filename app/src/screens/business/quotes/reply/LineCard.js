import { dotted } from '@lukluk/domain/catalog/wording';
import { formatVatu } from '@lukluk/domain/money/format';
import { DETAIL_NAMES } from '@lukluk/domain/quotes/lineDetails';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useEcho } from '../../../../components/form';
import {
  Badge,
  Button,
  Checkbox,
  Footnote,
  IconButton,
  Input,
  makeStyles,
  Notice,
  Row,
  Stack,
  Text,
} from '../../../../components/kit';
import { LineDetails } from '../../../../components/quotes/LineDetails';
import { sumText } from '../../../../components/quotes/RequestLine';
import { drawnOnlyInView } from '../../../../platform/longRows';
import { isInstead, readDetails } from './lineValues';
import { OfferRow } from './OfferRow';
import { offerOfProduct } from './offers';
import { useLine } from './useLine';

function Heading({ row: { values, requested }, line }) {
  const { t } = useTranslation('desk');
  const asked =
    requested &&
    (values.item
      ? t('line.askedOther', { qty: requested.qty, item: line.name })
      : t('line.asked', { sum: sumText(requested) }));
  const stock = line.stock !== null && t('line.inStock', { count: line.stock });
  const badges = [
    line.badge,
    line.isUnmatched && { label: t('line.byName') },
    line.isShort && { tone: 'warning', label: stock },
    line.isLate && { tone: 'danger', label: t('line.late') },
  ].filter(Boolean);
  return (
    <Stack gap="xxs" grow>
      <Text variant="strong">{line.offeredName}</Text>
      {[asked, dotted(line.facts, !line.isShort && stock)].filter(Boolean).map((text, at) => (
        <Footnote key={at}>{text}</Footnote>
      ))}
      <LineDetails line={readDetails(values)} badges={badges} />
    </Stack>
  );
}

const Figure = (props) => <Input {...props} {...useEcho(props)} />;

function Figures({ row: { values, requested }, line }) {
  const { t } = useTranslation('desk');
  const styles = useStyles();
  const input = (field) => ({
    label: line.titleOf(field),
    error: line.errors[field],
    ...line.numberInput(field),
  });
  return (
    <>
      <Row align="flex-start">
        <Figure {...input('qty')} style={styles.quantity} />
        <Figure {...input('unitPriceVt')} suffix="VT" style={styles.price} />
      </Row>
      {isInstead(values) && (
        <Figure {...input('covers')} suffix={t('line.ofAsked', { count: requested.qty })} />
      )}
    </>
  );
}

/**
 * A line of a reply on a phone. It takes its values as props and stays out of formik's context, so
 * that a key press draws one line again and not hundreds.
 */
export const LineCard = memo(function LineCard({ onOpen, ...row }) {
  const { t } = useTranslation('desk');
  const styles = useStyles();
  const { index, values, requested, matches, actions } = row;
  const line = useLine(row);
  const { endedDeal, errors } = line;
  const needsOther = requested && (line.isUnmatched ? matches?.length === 0 : line.stock === 0);
  const faultInSheet = ['item', ...DETAIL_NAMES].find((field) => errors[field]);

  return (
    <Stack role="listitem" gap="sm" style={styles.line}>
      <Row align="flex-start">
        <Heading row={row} line={line} />
        <IconButton
          icon="ellipsis-horizontal"
          variant="secondary"
          label={line.labelOf('more')}
          onPress={() => onOpen({ index })}
        />
      </Row>
      {line.isUnmatched &&
        matches
          ?.map(offerOfProduct)
          .map((offer) => (
            <OfferRow
              key={offer.productId}
              isHighlighted
              offer={offer}
              onPress={() => actions.offer(index, offer)}
            />
          ))}
      {needsOther && (
        <Button
          small
          variant="soft"
          icon="search-outline"
          label={t(line.isUnmatched ? 'line.find' : 'line.offerOther')}
          onPress={() => onOpen({ index, startsAtSearch: true })}
        />
      )}
      {endedDeal && (
        <Notice tone="dealSoft" message={endedDeal.message}>
          {!endedDeal.isDropped && (
            <Button
              small
              variant="secondary"
              label={t('line.useRegular')}
              onPress={endedDeal.drop}
            />
          )}
        </Notice>
      )}
      {values.available && <Figures row={row} line={line} />}
      {faultInSheet && (
        <Notice tone="danger" message={dotted(line.titleOf(faultInSheet), errors[faultInSheet])} />
      )}
      <Row justify="space-between">
        {requested ? (
          <Checkbox
            label={t('line.available')}
            aria-label={line.labelOf('available')}
            value={values.available}
            onChange={line.set('available')}
            style={styles.available}
          />
        ) : (
          <IconButton
            icon="trash-outline"
            variant="danger"
            label={line.labelOf('remove')}
            onPress={() => actions.remove(index)}
          />
        )}
        {!values.available && <Badge tone="danger" label={t('line.unavailable')} />}
        {line.amountVt !== undefined && (
          <Text variant="subheading">{formatVatu(line.amountVt)}</Text>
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
