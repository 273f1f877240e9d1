import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Content,
  Icon,
  IconButton,
  ListGroup,
  ListRow,
  makeStyles,
  Row,
  Stack,
  Text,
  Touchable,
  Wordmark,
} from '../../../components/kit';
import { useControlStyles } from '../../../components/kit/Field';
import { useViewHistory } from '../../../stores/viewHistory';

export function HomeBar({ children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Content style={{ paddingTop: top }}>
      <Row justify="space-between" style={styles.bar}>
        <Wordmark level={1} />
        {children}
      </Row>
    </Content>
  );
}

/** Looks like a search box and opens Search. Beside it, the way back to what was viewed. */
export function SearchLink({ style }) {
  const { t } = useTranslation('storefront');
  const control = useControlStyles();
  const styles = useStyles();
  const hasHistory = useViewHistory().length > 0;
  return (
    <Row style={style}>
      <Touchable to={{ screen: 'Search' }} style={[control.box, styles.search]}>
        <Icon name="search-outline" color="muted" />
        <Text color="muted" numberOfLines={1} grow>
          {t('search.placeholder')}
        </Text>
      </Touchable>
      {hasHistory && (
        <IconButton
          icon="eye-outline"
          variant="secondary"
          label={t('recent.title')}
          to={{ screen: 'RecentlyViewed' }}
        />
      )}
    </Row>
  );
}

/** The way into a new list for a `town`, and to those that are kept on the device. */
export function ListLink({ town }) {
  const { t } = useTranslation('storefront');
  return (
    <ListGroup>
      <ListRow
        icon="clipboard-outline"
        title={t('home.list')}
        subtitle={t('home.listHint')}
        to={{ screen: 'List', params: { town } }}
      />
    </ListGroup>
  );
}

export function Welcome() {
  const { t } = useTranslation('storefront');
  const styles = useStyles();
  return (
    <Row gap="xl" style={styles.welcome}>
      <Stack gap="xs" grow>
        <Text variant="display" level={1}>
          {t('home.welcome')}
        </Text>
        <Text color="muted">{t('home.promise')}</Text>
      </Stack>
      <SearchLink style={styles.wideSearch} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: { paddingTop: space.md, paddingBottom: space.sm },
  search: { flex: 1, borderColor: colors.line },
  welcome: { paddingTop: space.xl, paddingBottom: space.md },
  wideSearch: { width: 392 },
}));
