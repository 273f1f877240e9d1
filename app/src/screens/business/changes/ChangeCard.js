import { dotted } from '@lukluk/domain/catalog/wording';
import { mayChange } from '@lukluk/domain/changes/kinds';
import { changeTitle, keptText } from '@lukluk/domain/changes/wording';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CHANGE_ICONS } from '../../../components/changes/icons';
import { UndoButton } from '../../../components/changes/UndoButton';
import { Badge, Card, Footnote, IconTile, Notice, Row, Stack, Text } from '../../../components/kit';
import { useShopTimeText } from '../../../components/quotes/hooks';
import { useLanguage } from '../../../stores/preferences';

export function ChangeCard({ business, change, isLatest }) {
  const { id, kind, madeBy, madeAt, undoneBy, undoneAt } = change;
  const { t } = useTranslation('changes');
  const language = useLanguage();
  const timeText = useShopTimeText(business);
  const title = changeTitle(language, change);
  const kept = keptText(language, change);
  const signed = (name, at) => dotted(name || t('recent.unnamed'), timeText(at, 'dayAndTime'));

  return (
    <Card>
      <Row wrap gap="md" justify="flex-end">
        <IconTile
          name={CHANGE_ICONS[kind] ?? 'time-outline'}
          size={40}
          tone={undoneAt ? 'neutral' : 'info'}
        />
        <Stack gap="xxs" style={styles.words}>
          <Text variant="strong" color={undoneAt ? 'muted' : 'ink'}>
            {title}
          </Text>
          <Footnote>{signed(madeBy, madeAt)}</Footnote>
          {undoneAt && (
            <Badge
              icon="arrow-undo-outline"
              label={dotted(t('recent.undone'), signed(undoneBy, undoneAt))}
            />
          )}
        </Stack>
        {!undoneAt && mayChange(business.role, kind) && (
          <UndoButton
            small
            businessId={business.id}
            changeId={id}
            title={title}
            hasLaterOnes={!isLatest}
          />
        )}
      </Row>
      {kept ? <Notice tone="neutral" message={kept} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
