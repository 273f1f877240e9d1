import { useTranslation } from 'react-i18next';
import { useShareDeal } from '../../../components/deals/hooks';
import { Button, IconButton, Row, Stack } from '../../../components/kit';
import { useOnline } from '../../../services/connection';
import { space } from '../../../theme/tokens';
import { showPapers } from './DealPapers';
import { useDealActions } from './useDealActions';

const MAIN = { small: true, grow: true, variant: 'soft' };
const OTHER = {
  small: true,
  grow: true,
  variant: 'secondary',
  style: { paddingHorizontal: space.sm },
};

export const toEditor = ({ businessId, id: dealId = 'new' }, more) => ({
  screen: 'DealEditor',
  params: { businessId, dealId, ...more },
});

function ManagerActions({ deal, timezone }) {
  const { t } = useTranslation('planner');
  const isOnline = useOnline();
  const { duplicate, end, remove } = useDealActions(deal, timezone);
  const rerun = toEditor({ businessId: deal.businessId }, { again: deal.id });
  return (
    <Row wrap>
      {deal.phase === 'ended' && (
        <Button label={t('runAgain')} icon="refresh" to={rerun} {...MAIN} />
      )}
      <Button label={t('actions.edit')} to={toEditor(deal)} {...OTHER} />
      {deal.phase !== 'ended' && (
        <Button label={t('duplicate.label')} needsNetwork {...OTHER} {...duplicate} />
      )}
      {deal.phase === 'live' ? (
        <Button label={t('end.label')} needsNetwork {...OTHER} {...end} />
      ) : (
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

function Publicity({ deal }) {
  const { t } = useTranslation('dealPapers');
  const share = useShareDeal();
  return (
    <Row>
      <Button
        icon="newspaper-outline"
        label={t('open')}
        onPress={() => showPapers(deal)}
        {...MAIN}
      />
      {(deal.phase === 'live' || deal.announced) && (
        <IconButton
          icon="share-social-outline"
          label={t('actions.share')}
          variant="secondary"
          onPress={() => share(deal)}
        />
      )}
    </Row>
  );
}

export function DealActions({ deal, timezone, canManage }) {
  return (
    <Stack gap="sm">
      {deal.phase !== 'ended' && <Publicity deal={deal} />}
      {canManage && <ManagerActions deal={deal} timezone={timezone} />}
    </Stack>
  );
}
