import { MAX_PRODUCT_PICTURES } from '@lukluk/domain/catalog/inventory/inputs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UndoButton } from '../../../components/changes/UndoButton';
import { Chip, ChipRow, Footnote, Notice, Row } from '../../../components/kit';
import { PhotoList } from './PhotoList';

const STANDINGS = ['ready', 'failed', 'unplaced', 'noRoom', 'added'];

const ICONS = { failed: 'alert-circle', unplaced: 'help-circle-outline', added: 'checkmark' };

function UndoPhotos({ businessId, batch: { changeId, standings } }) {
  const { t } = useTranslation('photos');
  const count = new Set(standings.added.map(({ product }) => product.id)).size;
  return (
    <Row>
      <UndoButton
        small
        businessId={businessId}
        changeId={changeId}
        title={t('changes:titles.photos', { count })}
        label={t('undo')}
      />
    </Row>
  );
}

/** The chosen photos, by where they stand. When none is left of one kind, the next kind shows. */
export function Matches({ businessId, batch, notices }) {
  const { t } = useTranslation('photos');
  const { standings, isFinished } = batch;
  const [chosen, setChosen] = useState();
  const present = STANDINGS.filter((standing) => standings[standing].length > 0);
  const shown = present.includes(chosen) ? chosen : present[0];

  const summary = isFinished ? (
    <Notice tone="success" message={t('finished', { count: standings.added.length })} />
  ) : (
    <>
      <ChipRow>
        {present.map((standing) => (
          <Chip
            key={standing}
            icon={ICONS[standing]}
            label={t(`standings.${standing}`, { count: standings[standing].length })}
            selected={standing === shown}
            onPress={() => setChosen(standing)}
          />
        ))}
      </ChipRow>
      <Footnote>{t(`about.${shown}`, { max: MAX_PRODUCT_PICTURES })}</Footnote>
    </>
  );
  return (
    <PhotoList
      businessId={businessId}
      photos={standings[shown]}
      header={
        <>
          {notices}
          {summary}
          {shown === 'added' && batch.changeId && !batch.isSending && (
            <UndoPhotos businessId={businessId} batch={batch} />
          )}
        </>
      }
      onPlace={batch.place}
      onRemove={batch.remove}
    />
  );
}
