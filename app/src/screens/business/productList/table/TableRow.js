import { pathTo } from '@lukluk/domain/catalog/categoryTree';
import { formatNumber } from '@lukluk/domain/money/format';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNameOf } from '../../../../components/catalog/hooks';
import { Badge, Checkbox, Footnote, makeStyles, Text, Touchable } from '../../../../components/kit';
import { TOUCH_SIZE } from '../../../../theme/tokens';
import { toProductEditor } from '../CatalogLinks';
import { Marks, priceRange, shownName, Thumbnail, VisibleSwitch } from '../rowParts';
import { Cell, ROW_HEIGHT } from './columns';
import { NumberCell } from './NumberCell';

const Detail = ({ column, children }) => (
  <Cell column={column}>
    <Footnote numberOfLines={2}>{children}</Footnote>
  </Cell>
);

/** A group's price range or whole stock. Pressing it shows the variants, which can be edited. */
function Total({ text, field, onPress }) {
  const { t } = useTranslation('productList');
  return (
    <Touchable tabIndex={-1} onPress={onPress} style={useStyles().total}>
      <Text color={text ? 'ink' : 'muted'} align="right" numberOfLines={2}>
        {text ?? t(`blank.${field}`)}
      </Text>
    </Touchable>
  );
}

export const TableRow = memo(function TableRow({
  rowKey,
  kind,
  product,
  business,
  categories,
  tick,
  isOpen,
  cells,
  onTick,
  onOpen,
  onEdit,
}) {
  const { t } = useTranslation('productList');
  const styles = useStyles();
  const nameOf = useNameOf();
  const isGroup = kind === 'group';
  const name = nameOf(isGroup ? product.group : product);
  const { stock, ids } = isGroup ? product.variants : product;
  const open = () => onOpen(rowKey);

  const numberCell = (field, total) =>
    isGroup ? (
      <Total text={total} field={field} onPress={open} />
    ) : (
      <NumberCell
        {...{ product, name, field }}
        inputRef={cells.refFor(rowKey, field)}
        onMove={(step) => cells.move(rowKey, field, step)}
      />
    );

  return (
    <View role="row" style={[styles.row, tick && styles.ticked]}>
      <Cell column="tick">
        <Checkbox
          hideLabel
          label={t('selection.one', { name })}
          value={tick}
          onPress={({ shiftKey }) => onTick(rowKey, shiftKey)}
        />
      </Cell>
      <Cell column="name">
        <Touchable
          label={name}
          to={toProductEditor(business.id, product.id)}
          style={[styles.link, styles[kind]]}
        >
          <Thumbnail product={product} size={kind === 'variant' ? 28 : 38} />
          <Text
            variant={kind === 'variant' ? 'body' : 'strong'}
            numberOfLines={2}
            style={styles.name}
          >
            {shownName(kind, name, product)}
          </Text>
        </Touchable>
        {isGroup && (
          <Touchable aria-expanded={isOpen} onPress={open} style={styles.opener}>
            <Badge
              icon={isOpen ? 'chevron-up' : 'chevron-down'}
              label={t('variants', { count: ids.length })}
            />
          </Touchable>
        )}
        <Marks product={product} business={business} />
      </Cell>
      <Detail column="sku">{isGroup && product.sku ? `${product.sku}, …` : product.sku}</Detail>
      {categories && (
        <Detail column="category">
          {pathTo(categories, product.categoryId).slice(-2).map(nameOf).join(' › ')}
        </Detail>
      )}
      <Cell column="price">{numberCell('priceVt', priceRange(product))}</Cell>
      <Cell column="stock">{numberCell('stock', stock === null ? null : formatNumber(stock))}</Cell>
      <Cell column="visible">
        <VisibleSwitch product={product} name={name} onEdit={onEdit} />
      </Cell>
    </View>
  );
});

const useStyles = makeStyles(({ colors, space }) => ({
  row: { height: ROW_HEIGHT, flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.line },
  ticked: { backgroundColor: colors.ground },
  link: {
    flexShrink: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  variant: { marginLeft: space.xl },
  name: { flexShrink: 1, minWidth: 0 },
  opener: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  total: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center', paddingRight: space.md },
}));
