import { dotted } from '@lukluk/domain/catalog/wording';
import { offerText } from '@lukluk/domain/deals/wording';
import { formatVatu } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  Row,
  Stack,
  Text,
} from '../../../components/kit';
import { useChosenProducts } from './useChosenProducts';

const SHOWN_AT_ONCE = 5;

function UnreadRow({ row: { row, text, reason, choices }, onSettled }) {
  const { t, i18n } = useTranslation('planner');
  const nameOf = useNameOf();
  const { addSpecials } = useChosenProducts();
  const changeText = (special) =>
    `${formatVatu(special.regularPriceVt)} → ${offerText(i18n.language, special)}`;
  return (
    <Stack gap="xs">
      <Row gap="xs">
        <Stack gap="xxs" grow>
          <Text variant="label" numberOfLines={2}>
            {t('paste.row', { row, text })}
          </Text>
          <Text variant="small" color="warning">
            {t([`paste.reasons.${reason}`, 'paste.reasons.no_offer'])}
          </Text>
        </Stack>
        <IconButton
          icon="close"
          color="muted"
          label={t('paste.skip', { row })}
          onPress={onSettled}
        />
      </Row>
      {choices.length > 0 && (
        <ListGroup>
          {choices.map((special) => (
            <ListRow
              key={special.productId}
              icon="add"
              title={nameOf(special)}
              subtitle={dotted(special.sku, changeText(special))}
              onPress={() => addSpecials([special]) && onSettled()}
            />
          ))}
        </ListGroup>
      )}
    </Stack>
  );
}

/** The rows of a pasted list that made no special, until each is settled or skipped. */
export function UnreadRows({ rows, onChange }) {
  const { t } = useTranslation('planner');
  if (rows.length === 0) return null;
  return (
    <Stack gap="sm">
      <Notice tone="warning" message={t('paste.unread', { count: rows.length })}>
        {rows.length > 1 && (
          <Button
            small
            variant="secondary"
            label={t('paste.skipAll')}
            onPress={() => onChange([])}
          />
        )}
      </Notice>
      {rows.slice(0, SHOWN_AT_ONCE).map((row) => (
        <UnreadRow
          key={`${row.row} ${row.text}`}
          row={row}
          onSettled={() => onChange(rows.filter((other) => other !== row))}
        />
      ))}
    </Stack>
  );
}
