import { UNDO_DAYS } from '@lukluk/domain/changes/kinds';
import { formatNumber, formatVatu } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../../components/catalog/hooks';
import { Footnote, makeStyles, Notice, Row, Stack, Text } from '../../../../components/kit';

function Sample({ sample: { fromVt, toVt, ...names } }) {
  return (
    <Row gap="md" align="flex-start">
      <Text variant="label" numberOfLines={2} grow>
        {useNameOf()(names)}
      </Text>
      {fromVt !== toVt && (
        <Footnote>
          {formatNumber(fromVt)} → <Text variant="label">{formatVatu(toVt)}</Text>
        </Footnote>
      )}
    </Row>
  );
}

export function EditPreview({ kind, preview, isOutdated }) {
  const { count, samples, leftOut, forShoppers } = preview;
  const { t } = useTranslation('productList');
  const styles = useStyles();
  const sentences = (counts) =>
    Object.entries(counts)
      .flatMap(([what, some]) => (some > 0 ? t(`preview.${what}`, { count: some }) : []))
      .join(' ');
  const [shoppersNote, leftOutNote] = [forShoppers, leftOut].map(sentences);

  if (count === 0)
    return <Notice tone="neutral" title={t('preview.nothing')} message={leftOutNote} />;
  return (
    <Stack aria-busy={isOutdated} style={isOutdated && styles.outdated}>
      <Stack gap="sm" style={styles.samples}>
        {samples.map((sample) => (
          <Sample key={sample.id} sample={sample} />
        ))}
        {count > samples.length && (
          <Footnote>{t('preview.more', { count: count - samples.length })}</Footnote>
        )}
      </Stack>
      {shoppersNote ? <Notice icon="eye-outline" message={shoppersNote} /> : null}
      {leftOutNote ? <Notice tone="neutral" message={leftOutNote} /> : null}
      <Footnote>
        {t(kind === 'delete' ? 'preview.deleting' : 'preview.undoable', { days: UNDO_DAYS })}
      </Footnote>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  samples: { padding: space.md, borderWidth: 1, borderColor: colors.line, borderRadius: radius.md },
  outdated: { opacity: 0.45 },
}));
