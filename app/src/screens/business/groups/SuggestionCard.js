import { valuesAt } from '@lukluk/domain/catalog/variants/combinations';
import { optionLabel } from '@lukluk/domain/catalog/variants/wording';
import { dotted } from '@lukluk/domain/catalog/wording';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import { Badge, Card, Checkbox, IconButton, makeStyles, Row, Text } from '../../../components/kit';
import { useLanguage } from '../../../stores/preferences';

const VALUES_SHOWN = 6;

const firstOf = (values) =>
  dotted(...values.slice(0, VALUES_SHOWN), values.length > VALUES_SHOWN && '…');

/** A suggested group with its options. Its products' own names are one tap away. */
export function SuggestionCard({ group, isTicked, onTick }) {
  const { t } = useTranslation('groups', { keyPrefix: 'suggested' });
  const styles = useStyles();
  const language = useLanguage();
  const nameOf = useNameOf();
  const [isOpen, setOpen] = useState(false);
  const { optionNames, variants, addsTo } = group;
  const options = optionNames.map((name, at) =>
    t('option', { option: optionLabel(language, name), values: firstOf(valuesAt(variants, at)) }),
  );
  return (
    <Card gap="sm" style={styles.card}>
      <Row gap="xs">
        <Checkbox
          label={nameOf(group)}
          hint={[...options, ...(addsTo ? [t('joins')] : [])].join('\n')}
          value={isTicked}
          onChange={onTick}
          style={styles.tick}
        />
        <Badge label={String(variants.length)} />
        <IconButton
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
          label={t('productsOf', { name: nameOf(group) })}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
        />
      </Row>
      {isOpen && (
        <Text variant="small" style={styles.names}>
          {variants.map(nameOf).join('\n')}
        </Text>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  card: { paddingVertical: space.md, paddingRight: space.xs, borderRadius: radius.md },
  tick: { flex: 1 },
  names: { paddingLeft: space.xl + space.md },
}));
