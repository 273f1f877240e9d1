import { useContext } from 'react';
import { View } from 'react-native';
import { AsOfContext } from '../../context/AsOfContext';
import { makeStyles, Touchable } from '../kit';
import { ChooseMark, QuickAdd, QuickAddLook } from './QuickAdd';

/**
 * The frame of a card, line or row: a link to the product, with quick add laid over it. A group has
 * no quick add, since the shopper has yet to choose.
 */
export function ProductTile({ product, width, isRinged, style, actionStyle, children }) {
  const styles = useStyles();
  const isPreview = Boolean(useContext(AsOfContext));
  const [Surface, Add] = isPreview ? [View, QuickAddLook] : [Touchable, QuickAdd];
  const Action = product.standsForGroup ? ChooseMark : Add;
  const link = !isPreview && { to: { screen: 'Product', params: { productId: product.id } } };
  return (
    <View style={{ width }}>
      <Surface {...link} style={[styles.surface, style, isRinged && styles.ringed]}>
        {children}
      </Surface>
      <Action product={product} style={[styles.action, actionStyle]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  surface: {
    flexGrow: 1,
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.lg,
  },
  ringed: { borderColor: colors.deal, boxShadow: `0 0 0 1px ${colors.deal}` },
  action: { position: 'absolute' },
}));
