// What stands in an empty list's place.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import {
  Badge,
  Card,
  ListGroup,
  ListRow,
  makeStyles,
  Section,
  Text,
} from '../../../components/kit';
import { useLists } from '../../../stores/lists';

const MOST_ITEMS_NAMED = 2;

export function HowItWorks() {
  const { t } = useTranslation('lists');
  const styles = useStyles();
  return (
    <Card>
      <Text variant="heading">{t('how.title')}</Text>
      <Text color="muted">{t('how.message')}</Text>
      <Text style={styles.example}>{t('how.example')}</Text>
      <Text color="muted">{t('how.then')}</Text>
    </Card>
  );
}

export function KeptLists({ exceptId }) {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const nameOf = useNameOf();
  const lists = useLists().filter(({ id, items }) => id !== exceptId && items.length > 0);
  if (lists.length === 0) return null;
  return (
    <Section title={t('mine')}>
      <ListGroup>
        {lists.map(({ id, name, items, sentAs }) => (
          <ListRow
            key={id}
            icon="list"
            title={name || items.slice(0, MOST_ITEMS_NAMED).map(nameOf).join(', ')}
            subtitle={t('quotes:items.count', { count: items.length })}
            trailing={
              <Badge tone={sentAs ? 'success' : 'neutral'} label={t(sentAs ? 'sent' : 'unsent')} />
            }
            onPress={() => navigation.push('List', { id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  example: {
    alignSelf: 'flex-start',
    padding: space.md,
    backgroundColor: colors.well,
    borderRadius: radius.md,
    borderBottomLeftRadius: 4,
  },
}));
