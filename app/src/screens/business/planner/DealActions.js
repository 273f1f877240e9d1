import { useTranslation } from 'react-i18next';
import { useShareDeal } from '../../../components/deals/hooks';
import { Button, IconButton, Row, Stack, useLayout } from '../../../components/kit';
import { useOnline } from '../../../services/connection';
import { DealFiguresButton } from './DealFiguresButton';
import { showPapers } from './DealPapers';
import { useDealActions } from './useDealActions';

const LOOK = { small: true, variant: 'secondary' };
const LEAST_WIDTH_FOR_ICON = 340;

function ManagerActions({ deal, timezone, editor }) {
  const { t } = useTranslation('planner');
  const { contentWidth } = useLayout();
  const isOnline = useOnline();
  const share = useShareDeal();
  const { duplicate, end, remove } = useDealActions(deal, timezone);
  const isLive = deal.phase === 'live';
  return (
    <Row align="flex-end" gap="xs">
      <Row wrap grow gap="xs">
        <Button
          label={t('duplicate.label')}
          icon={contentWidth >= LEAST_WIDTH_FOR_ICON && 'copy-outline'}
          needsNetwork
          {...LOOK}
          {...duplicate}
        />
        {isLive ? (
          <Button label={t('end.label')} needsNetwork {...LOOK} {...end} />
        ) : (
          <Button label={t('actions.edit')} to={editor} {...LOOK} />
        )}
      </Row>
      {(isLive || (deal.phase === 'scheduled' && deal.announced)) && (
        <IconButton
          icon="share-social-outline"
          label={t('actions.share')}
          variant="secondary"
          onPress={() => share(deal)}
        />
      )}
      {!isLive && (
        <IconButton
          icon="trash-outline"
          label={t('remove.label')}
          variant="danger"
          disabled={!isOnline}
          {...remove}
        />
      )}
    </Row>
  );
}

export function DealActions({ deal, timezone, editor, canManage }) {
  const { t } = useTranslation('planner');
  return (
    <Stack gap="xs">
      <Row wrap gap="xs">
        {deal.phase !== 'ended' && (
          <Button
            small
            grow
            variant="soft"
            icon="newspaper-outline"
            label={t('dealPapers:open')}
            onPress={() => showPapers(deal)}
          />
        )}
        {deal.phase !== 'scheduled' && <DealFiguresButton small grow variant="soft" deal={deal} />}
      </Row>
      {canManage && <ManagerActions deal={deal} timezone={timezone} editor={editor} />}
    </Stack>
  );
}
