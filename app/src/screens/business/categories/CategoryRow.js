import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import { HiddenBadge, VisibilityToggle } from '../../../components/inventory/visibility';
import {
  Card,
  Footnote,
  Icon,
  IconButton,
  makeStyles,
  Picture,
  Row,
  Text,
  Touchable,
  useTheme,
} from '../../../components/kit';
import { useUpdateCategory } from '../../../services/inventory';
import { TOUCH_SIZE } from '../../../theme/tokens';

// Deeper levels would leave a phone no room for the name.
const DEEPEST_INDENT = 4;

/** A row of `useOutline`. `controls` takes the place of its visibility switch. */
export function CategoryRow({ category, controls, onToggle, onEdit }) {
  const { t } = useTranslation('inventory');
  const { space } = useTheme();
  const styles = useStyles();
  const name = useNameOf()(category);
  const update = useUpdateCategory(category.businessId, category.id);
  const indent = { marginLeft: Math.min(category.depth, DEEPEST_INDENT) * space.lg };
  return (
    <Card flush style={[styles.card, indent]}>
      {category.hasChildren ? (
        <IconButton
          icon={category.isOpen ? 'chevron-down' : 'chevron-forward'}
          color="brandText"
          label={t('categories.inside', { name })}
          aria-expanded={category.isOpen}
          onPress={onToggle}
        />
      ) : (
        <Row justify="center" style={styles.leaf}>
          <Icon name="folder-outline" size={18} color="muted" />
        </Row>
      )}
      {category.imageUrl ? (
        <Picture url={category.imageUrl} size="thumb" style={styles.picture} />
      ) : null}
      <Touchable label={t('categories.editOne', { name })} onPress={onEdit} style={styles.summary}>
        <Text variant={category.depth === 0 ? 'strong' : 'label'}>{name}</Text>
        <Row wrap gap="xs">
          <Footnote>{t('categories.products', { count: category.productCount })}</Footnote>
          <HiddenBadge item={category} />
        </Row>
      </Touchable>
      {controls ?? <VisibilityToggle item={category} name={name} update={update} />}
    </Card>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.md,
    borderRadius: radius.md,
  },
  summary: { flex: 1, paddingVertical: 10, paddingRight: space.sm, outlineOffset: -4 },
  picture: { width: 40, height: 40, marginRight: space.md, borderRadius: radius.sm },
  leaf: { width: TOUCH_SIZE },
}));
