import { OWN_COLUMNS } from '@lukluk/domain/catalog/inventory/endpoints';
import { vatModeOf } from '@lukluk/domain/money/vat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox, Icon, makeStyles, Text, Touchable } from '../../../../components/kit';
import { TOUCH_SIZE } from '../../../../theme/tokens';
import { Cell, HEAD_HEIGHT } from './columns';

function Heading({ column, label, sort, onSort }) {
  const styles = useStyles();
  const direction = { [column]: 'ascending', [`-${column}`]: 'descending' }[sort];
  return (
    <Cell column={column} role="columnheader" aria-sort={direction}>
      <Touchable
        onPress={() => onSort(sort === column ? `-${column}` : column)}
        style={[styles.heading, styles[column]]}
      >
        <Text variant="caption" color={direction ? 'ink' : 'muted'} numberOfLines={1}>
          {label}
        </Text>
        {direction && <Icon name={sort === column ? 'arrow-up' : 'arrow-down'} size={14} />}
      </Touchable>
    </Cell>
  );
}

export function TableHead({ business, selection, showsCategory, ...sorting }) {
  const { t } = useTranslation('productList');
  const styles = useStyles();
  const { count, matchCount, selectAll, clear } = selection;
  return (
    <View role="row" style={styles.head}>
      <Cell column="tick" role="columnheader">
        <Checkbox
          hideLabel
          label={t('selection.everything')}
          value={count > 0 && (count >= matchCount || 'mixed')}
          disabled={count === 0 && !matchCount}
          onChange={count > 0 ? clear : selectAll}
        />
      </Cell>
      {OWN_COLUMNS.filter((column) => showsCategory || column !== 'category').map((column) => (
        <Heading
          key={column}
          column={column}
          label={t(`columns.${column}`, { context: vatModeOf(business) })}
          {...sorting}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  head: {
    height: HEAD_HEIGHT,
    backgroundColor: colors.card,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  heading: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    outlineOffset: -2,
  },
  price: { flexDirection: 'row-reverse', paddingRight: space.md },
  stock: { flexDirection: 'row-reverse', paddingRight: space.md },
  visible: { flexDirection: 'row-reverse' },
}));
