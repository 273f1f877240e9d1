import { useTranslation } from 'react-i18next';
import {
  Footnote,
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
      <Footnote>{source}</Footnote>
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
      <Footnote>{t('howItWorks')}</Footnote>
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({
  sample: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
