import { useTranslation } from 'react-i18next';
import {
  ListGroup,
  makeStyles,
  Notice,
  QueryState,
  Section,
  Stack,
  Text,
} from '../../../components/kit';

function Sample({ source, translation }) {
  const { t } = useTranslation('translation');
  const styles = useStyles();
  return (
    <Stack gap="xxs" style={styles.sample}>
      <Text variant="small" color="muted">
        {source}
      </Text>
      <Text variant="strong" color={translation ? 'ink' : 'warning'}>
        {translation ?? t('samples.refused')}
      </Text>
    </Stack>
  );
}

export function Samples({ samples }) {
  const { t } = useTranslation('translation');
  if (samples.data?.length === 0) return <Notice tone="neutral" message={t('samples.none')} />;
  return (
    <Section title={t('samples.title')} hint={t('samples.hint')}>
      <QueryState query={samples}>
        {(items) => (
          <ListGroup>
            {items.map((sample) => (
              <Sample key={sample.source} {...sample} />
            ))}
          </ListGroup>
        )}
      </QueryState>
      <Text variant="small" color="muted">
        {t('howItWorks')}
      </Text>
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({
  sample: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
