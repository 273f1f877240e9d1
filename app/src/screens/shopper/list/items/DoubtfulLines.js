import {
  withOtherReading,
  withoutOtherReadings,
  withoutSkipped,
  withRead,
} from '@lukluk/domain/lists/listEdits';
import { readItem } from '@lukluk/domain/lists/readList';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, makeStyles, Row, Stack, Text } from '../../../../components/kit';

const LINES_AT_A_TIME = 5;

/** Pasted lines that may have been misread. Each is its `key`, `text` and the props of its button. */
function DoubtfulLines({ title, lines, isWarning, dismissLabel, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [shownCount, setShownCount] = useState(LINES_AT_A_TIME);
  return (
    <Stack
      role="group"
      aria-label={title}
      gap="none"
      style={[styles.panel, isWarning && styles.warning]}
    >
      <Row>
        <Text variant="label" grow>
          {title}
        </Text>
        <IconButton icon="close" color="muted" label={dismissLabel} onPress={onDismiss} />
      </Row>
      {lines.slice(0, shownCount).map(({ key, text, ...button }) => (
        <Row key={key} gap="none">
          <Text variant="small" numberOfLines={2} grow>
            {text}
          </Text>
          <Button small variant="ghost" aria-label={`${button.label}: ${text}`} {...button} />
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

/** The items that end in a number, which may be a size or how many. */
export function LastNumbers({ items, onChange }) {
  const { t } = useTranslation('lists');
  const lines = items
    .filter(({ otherReading }) => otherReading)
    .map((item) => ({
      key: item.id,
      text: t('counted', { qty: item.qty, name: item.nameEn }),
      label: t('lastNumber.take', item.otherReading),
      onPress: () => onChange((list) => withOtherReading(list, item)),
    }));
  if (lines.length === 0) return null;
  return (
    <DoubtfulLines
      isWarning
      title={t('lastNumber.title')}
      lines={lines}
      dismissLabel={t('lastNumber.dismiss')}
      onDismiss={() => onChange(withoutOtherReadings)}
    />
  );
}

/** The lines that were taken for no item. Each can be put back. */
export const SkippedLines = memo(function SkippedLines({ lines, onChange, onAdded }) {
  const { t } = useTranslation('lists');
  if (lines.length === 0) return null;

  function putBack(line) {
    onAdded();
    onChange((list) => withRead(withoutSkipped(list, [line]), { items: [readItem(line)] }));
  }
  return (
    <DoubtfulLines
      title={t('skipped.title', { count: lines.length })}
      lines={lines.map((line) => ({
        key: line,
        text: line,
        label: t('skipped.putBack'),
        onPress: () => putBack(line),
      }))}
      dismissLabel={t('skipped.dismiss')}
      onDismiss={() => onChange((list) => withoutSkipped(list, lines))}
    />
  );
});

const useStyles = makeStyles(({ colors, radius, space }) => ({
  panel: {
    padding: space.xs,
    paddingLeft: space.lg,
    backgroundColor: colors.well,
    borderRadius: radius.lg,
  },
  warning: { backgroundColor: colors.warningSoft },
}));
