import { unfoldedTree } from '@lukluk/domain/catalog/browsing';
import { formatNumber } from '@lukluk/domain/money/format';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { currentPageState } from '../../../platform/ariaStates';
import { TOUCH_SIZE } from '../../../theme/tokens';
import { Button, Card, makeStyles, Text, Touchable, useTheme } from '../../kit';
import { useNameOf } from '../hooks';
import { useChosenInView } from './useChosenInView';

const BRANCHES_AT_ONCE = 80;

function Branch({ id, name, count, depth = 0, isCurrent, onChoose, ...props }) {
  const { space } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      {...currentPageState(isCurrent)}
      {...props}
      setsParams={{ category: id, featured: undefined }}
      onPress={() => onChoose(id)}
      style={[styles.branch, isCurrent && styles.current, { paddingLeft: (depth + 1) * space.md }]}
    >
      <Text
        variant={depth === 0 || isCurrent ? 'label' : 'small'}
        color={isCurrent ? 'brandText' : 'ink'}
        numberOfLines={2}
        grow
      >
        {name}
      </Text>
      {count !== undefined && (
        <Text variant="small" color={isCurrent ? 'brandText' : 'muted'}>
          {formatNumber(count)}
        </Text>
      )}
    </Touchable>
  );
}

/** A wide window's list of a shop's categories, with how many products each holds. */
export function CategoryTree({ categories, categoryId, productCount, onChoose }) {
  const { t } = useTranslation('storefront');
  const styles = useStyles();
  const nameOf = useNameOf();
  const [asked, setAsked] = useState(BRANCHES_AT_ONCE);
  const branches = useMemo(() => unfoldedTree(categories, categoryId), [categories, categoryId]);
  const place = branches.findIndex(({ id }) => id === categoryId);
  const shown = Math.max(asked, place + 1);
  const { choices, chosen } = useChosenInView(branches[place]?.id);
  return (
    <Card flush role="navigation" aria-label={t('categories.title')} style={styles.card}>
      <ScrollView {...choices} nestedScrollEnabled contentContainerStyle={styles.branches}>
        <Branch
          name={t('categories.allProducts')}
          count={productCount}
          isCurrent={!categoryId}
          onChoose={onChoose}
        />
        {branches.slice(0, shown).map((category) => (
          <Branch
            key={category.id}
            id={category.id}
            name={nameOf(category)}
            count={category.productCount}
            depth={category.depth}
            isCurrent={category.id === categoryId}
            {...(category.id === categoryId && chosen)}
            onChoose={onChoose}
          />
        ))}
        {branches.length > shown && (
          <Button
            small
            variant="ghost"
            label={t('categories.more')}
            onPress={() => setAsked(shown + BRANCHES_AT_ONCE)}
          />
        )}
      </ScrollView>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: { flexShrink: 1 },
  branches: { padding: space.sm },
  branch: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 6,
    paddingRight: space.sm,
    borderRadius: radius.md,
  },
  current: { backgroundColor: colors.brandSoft },
}));
