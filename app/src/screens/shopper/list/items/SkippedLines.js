import { withoutSkipped, withRead } from '@lukluk/domain/lists/listEdits';
import { readItem } from '@lukluk/domain/lists/readList';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, makeStyles, Row, Stack, Text } from '../../../../components/kit';

const LINES_AT_A_TIME = 5;

/** The pasted lines that were taken for no item. Each can be put back. */
export function SkippedLines({ lines, onChange, onAdded }) {
  const { t } = useTranslation('lists');
  const styles = useStyles();
  const [shownCount, setShownCount] = useState(LINES_AT_A_TIME);
  const title = t('skipped.title', { count: lines.length });

  function putBack(line) {
    onChange((list) => withRead(withoutSkipped(list, [line]), { items: [readItem(line)] }));
    onAdded();
  }

  return (
    <Stack role="group" aria-label={title} gap="none" style={styles.panel}>
      <Row>
        <Text variant="label" grow>
          {title}
        </Text>
        <IconButton
          icon="close"
          color="muted"
          label={t('skipped.dismiss')}
          onPress={() => onChange((list) => withoutSkipped(list, lines))}
        />
      </Row>
      {lines.slice(0, shownCount).map((line) => (
        <Row key={line} gap="none">
          <Text variant="small" color="muted" numberOfLines={2} grow>
            {line}
          </Text>
          <Button
            small
            variant="ghost"
            label={t('skipped.putBack')}
            aria-label={t('skipped.putBackLine', { line })}
            onPress={() => putBack(line)}
          />
        </Row>
      ))}
      {lines.length > shownCount && (
        <Button
          small
          variant="ghost"
          label={t('actions.showMore')}
          onPress={() => setShownCount(shownCount * 4)}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  panel: {
    padding: space.xs,
    paddingLeft: space.lg,
    backgroundColor: colors.well,
    borderRadius: radius.lg,
  },
}));
