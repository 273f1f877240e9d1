import { getOwnFlyer, getOwnPicture, getOwnTickets } from '@lukluk/domain/deals/papers/endpoints';
import { mostProductsOn } from '@lukluk/domain/deals/papers/limits';
import { phaseAt } from '@lukluk/domain/deals/phases';
import { LANGUAGES } from '@lukluk/domain/text/languages';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { useShareDeal, useTitleOf } from '../../../components/deals/hooks';
import {
  Button,
  ErrorNotice,
  ListGroup,
  ListRow,
  Notice,
  OfflineReason,
  Segmented,
  Sheet,
  Stack,
  useErrorToast,
} from '../../../components/kit';
import { useSaveDocument } from '../../../services/documents';
import { useSaveDeal } from '../../../services/planner';
import { serverNow } from '../../../stores/serverClock';

const PAPERS = [
  { name: 'flyer', icon: 'newspaper-outline', endpoint: getOwnFlyer },
  { name: 'picture', icon: 'image-outline', endpoint: getOwnPicture },
  { name: 'tickets', icon: 'pricetags-outline', endpoint: getOwnTickets },
];

const useShown = create(() => ({ deal: null }));

/** Opens the planner's sheet, from a deal's card or from the editor that has just saved it. */
export const showPapers = (deal) => useShown.setState({ deal });

const close = () => showPapers(null);

function Paper({ paper: { name, icon, endpoint }, deal, language }) {
  const { t } = useTranslation('dealPapers');
  const onError = useErrorToast('documents');
  const save = useSaveDocument(endpoint, { businessId: deal.businessId, dealId: deal.id });
  const count = mostProductsOn(name, deal);
  const hint = t(`${name}.hint`);
  const isSaved = save.isSuccess && save.variables === language;
  return (
    <ListRow
      icon={icon}
      title={t(`${name}.title`)}
      subtitle={deal.productCount > count ? t('withBest', { hint, count }) : hint}
      trailing={
        <Button
          small
          needsNetwork
          variant={isSaved ? 'soft' : 'primary'}
          icon={isSaved ? 'checkmark' : 'download-outline'}
          label={t(`${name}.format`)}
          aria-label={t(`${name}.save`)}
          busy={save.isPending}
          onPress={() => save.mutate(language, { onError })}
        />
      }
    />
  );
}

function LinkToPost({ deal }) {
  const { t } = useTranslation('dealPapers');
  const share = useShareDeal();
  return (
    <Button
      variant="secondary"
      icon="share-social-outline"
      label={t('shareLink')}
      onPress={() => share(deal)}
    />
  );
}

/** A paper that is handed out early has a link, which opens nothing until the deal is announced. */
function ClosedLink({ deal, canManage }) {
  const { t } = useTranslation('dealPapers');
  const save = useSaveDeal(deal);
  const onSuccess = (saved) => showPapers({ ...deal, ...saved });
  return (
    <>
      <Notice title={t('closedLink')} message={canManage && t('closedLinkHint')}>
        {canManage && (
          <Button
            small
            needsNetwork
            variant="secondary"
            label={t('announce')}
            busy={save.isPending}
            onPress={() => save.mutate({ announced: true }, { onSuccess })}
          />
        )}
      </Notice>
      <ErrorNotice error={save.error} />
    </>
  );
}

/** Saves a deal's flyer, picture and shelf tickets, in either language. `showPapers` opens it. */
export function DealPapersSheet({ canManage }) {
  const { t, i18n } = useTranslation('dealPapers');
  const titleOf = useTitleOf();
  const { deal } = useShown();
  const [chosen, setLanguage] = useState(null);
  const language = chosen ?? i18n.language;
  useEffect(() => close, []);
  if (!deal) return null;
  const isKnown = deal.announced || phaseAt(deal, serverNow()) !== 'scheduled';
  return (
    <Sheet title={titleOf(deal)} onClose={close}>
      <Stack>
        <Segmented
          label={t('storefront:language.label')}
          options={LANGUAGES.map((lng) => ({ value: lng, label: t('language', { lng }) }))}
          value={language}
          onChange={setLanguage}
        />
        <ListGroup>
          {PAPERS.map((paper) => (
            <Paper key={paper.name} paper={paper} deal={deal} language={language} />
          ))}
        </ListGroup>
        {isKnown ? <LinkToPost deal={deal} /> : <ClosedLink deal={deal} canManage={canManage} />}
        <OfflineReason />
      </Stack>
    </Sheet>
  );
}
