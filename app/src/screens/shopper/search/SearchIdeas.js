import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useNameOf } from '../../../components/catalog/hooks';
import { TileRows } from '../../../components/catalog/TileRow';
import { useTileRows } from '../../../components/catalog/useTileRows';
import {
  Button,
  Chip,
  Content,
  EmptyState,
  makeStyles,
  Row,
  Section,
  useLayout,
} from '../../../components/kit';
import { DISMISS_ON_DRAG } from '../../../platform/keyboard';
import { useCategoryNames } from '../../../services/catalog';
import { useRecentlyViewed } from '../../../services/recentlyViewed';

const CATEGORIES_SHOWN = 10;
const RECENT_SHOWN = 3;

/** What Search offers before anything is typed. */
export function SearchIdeas({ controls, onFilter }) {
  const { t } = useTranslation('storefront');
  const styles = useStyles();
  const nameOf = useNameOf();
  const arrange = useTileRows({ width: useLayout().contentWidth });
  const categories = [...new Set(useCategoryNames().data?.map(nameOf))].slice(0, CATEGORIES_SHOWN);
  const recent = useRecentlyViewed(RECENT_SHOWN).data ?? [];
  const seeAll = (
    <Button small variant="ghost" label={t('seeAll')} to={{ screen: 'RecentlyViewed' }} />
  );
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode={DISMISS_ON_DRAG}>
      <Content style={styles.ideas}>
        <View>{controls}</View>
        {categories.length > 0 ? (
          <Section title={t('search.popular')}>
            <Row wrap>
              {categories.map((category) => (
                <Chip
                  key={category}
                  label={category}
                  setsParams={{ category }}
                  onPress={() => onFilter({ category })}
                />
              ))}
            </Row>
          </Section>
        ) : (
          <EmptyState icon="search-outline" title={t('search.start')} message={t('search.hint')} />
        )}
        {recent.length > 0 && (
          <Section title={t('recent.title')} action={seeAll} gap="xs">
            <TileRows rows={arrange(recent)} />
          </Section>
        )}
      </Content>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  ideas: { gap: space.md, paddingBottom: space.lg },
}));
