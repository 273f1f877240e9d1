// What a list of search results says about how it read the text.
import { useTranslation } from 'react-i18next';
import { Icon, makeStyles, Row, Section, Text } from '../kit';

export function Corrections({ corrections = [] }) {
  const { t } = useTranslation('storefront');
  const styles = useStyles();
  if (corrections.length === 0) return null;
  const wordsOf = (side) => corrections.map((correction) => correction[side]).join(', ');
  return (
    <Row role="status" style={styles.corrections}>
      <Icon name="search-outline" size={16} color="brandText" />
      <Text variant="label" grow>
        {t('search.corrected', { meant: wordsOf('meant'), typed: wordsOf('typed') })}
      </Text>
    </Row>
  );
}

/** Stands above the products that meet only some of the text. */
export function CloseMatchesHeading({ followsFullMatches }) {
  const { t } = useTranslation('storefront');
  const styles = useStyles();
  return (
    <Section
      title={t('closeMatches.title')}
      hint={t(followsFullMatches ? 'closeMatches.afterFull' : 'closeMatches.alone')}
      style={[styles.heading, followsFullMatches && styles.apart]}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  corrections: { paddingBottom: space.sm },
  heading: { paddingBottom: space.md },
  apart: { paddingTop: space.md },
}));
