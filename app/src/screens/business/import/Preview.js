import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  Columns,
  ErrorNotice,
  FooterActions,
  Notice,
  OfflineReason,
  Screen,
} from '../../../components/kit';
import { Counts } from './Counts';
import { NotesCard, ShoppersCard } from './EffectCards';
import { ColumnsCards } from './reading/ColumnsCard';
import { EncodingCard } from './reading/EncodingCard';
import { SheetsCard } from './reading/SheetsCard';
import { SkippedCard } from './reading/SkippedCard';
import { CreatedRows, KeptRows, RefusedRows, UpdatedRows, WarnedRows } from './ReportRows';
import { SendingProgress } from './SendingProgress';

/** What importing the file would do, and the button that does it. `onChoose` takes more choices. */
export function Preview({
  business,
  choices,
  report,
  checking,
  checkFailure,
  importing,
  onChoose,
  onChooseFile,
}) {
  const { t } = useTranslation('imports');
  // The report already says what this would do, so it needs no second upload.
  const [wantsHidden, setWantsHidden] = useState(false);
  const hideMissing = wantsHidden && report.missing.count > 0;
  const count = report.created + report.updated;
  const canImport = count > 0 || hideMissing;
  const disabled = checking.isPending || importing.isPending;
  const choosing = { report, choices, disabled, onChoose };

  const progress = checking.isPending ? (
    <SendingProgress progress={checking.progress} afterwards={t('sending.checking')} />
  ) : (
    <SendingProgress progress={importing.progress} afterwards={t('sending.importing')} />
  );
  const actions = (canImport || checking.error) && (
    <FooterActions>
      {checkFailure}
      <ErrorNotice error={importing.error} />
      <OfflineReason />
      {canImport && (
        <Button
          needsNetwork
          label={count > 0 ? t('preview.import', { count }) : t('preview.hide', report.missing)}
          onPress={() => importing.mutate({ ...choices, hideMissing })}
        />
      )}
    </FooterActions>
  );

  return (
    <Screen
      width={report.needsColumns ? 'regular' : 'wide'}
      title={t('preview.title')}
      subtitle={choices.file.name}
      footer={disabled ? progress : actions}
    >
      {!report.needsColumns && <Counts report={report} />}
      {count === 0 && report.refused === 0 && <Notice message={t('preview.nothingToDo')} />}
      <Columns>
        {!report.needsColumns && (
          <Column>
            <ShoppersCard
              report={report}
              hideMissing={hideMissing}
              disabled={disabled}
              onHideMissing={setWantsHidden}
            />
            <NotesCard report={report} business={business} />
            <UpdatedRows report={report} />
            <RefusedRows report={report} />
            <KeptRows {...choosing} />
            <WarnedRows report={report} />
            <CreatedRows report={report} />
          </Column>
        )}
        <Column>
          <SheetsCard {...choosing} />
          <ColumnsCards {...choosing} />
          <EncodingCard {...choosing} />
          <SkippedCard {...choosing} />
          <Button
            needsNetwork
            variant="secondary"
            label={t('chooseAnother')}
            disabled={disabled}
            onPress={onChooseFile}
          />
        </Column>
      </Columns>
    </Screen>
  );
}
