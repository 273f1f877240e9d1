import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../../api/failures';
import { ErrorNotice, Screen } from '../../../components/kit';
import { useDroppedFiles } from '../../../platform/manyFiles';
import { pickFile } from '../../../platform/pickFile';
import { useBusiness } from '../../../services/businesses';
import { useImport } from '../../../services/imports';
import { ImportResult } from './ImportResult';
import { Preview } from './Preview';
import { SendingProgress } from './SendingProgress';
import { ExportCard, ImportCard } from './StartCards';

export function ImportScreen({ route }) {
  const { businessId } = route.params;
  const { t } = useTranslation('imports');
  const { data: business } = useBusiness(businessId);
  const checking = useImport(businessId, { dryRun: true });
  const importing = useImport(businessId, { dryRun: false });
  // A `report` with the `choices` that gave it. It stays on screen while the next is worked out.
  const [preview, setPreview] = useState(null);

  function check(choices) {
    importing.reset();
    checking.mutate(choices, { onSuccess: (report) => setPreview({ choices, report }) });
  }

  function startAgain() {
    importing.reset();
    setPreview(null);
  }

  function take(file) {
    if (!file || importing.isPending) return;
    setPreview(null);
    check({ file });
  }

  const chooseFile = async () => take(await pickFile());
  useDroppedFiles(async (files) => take((await files)[0]));

  const fileName = checking.variables?.file.name;
  const checkFailure = (
    <ErrorNotice
      title={fileName}
      error={checking.error}
      onRetry={isRefusal(checking.error) ? undefined : () => check(checking.variables)}
    />
  );

  if (importing.data) {
    return (
      <ImportResult
        business={business}
        report={importing.data}
        hidMissing={importing.variables.hideMissing}
        onChooseFile={chooseFile}
        onUndone={startAgain}
      />
    );
  }
  if (preview) {
    return (
      <Preview
        {...preview}
        business={business}
        checking={checking}
        checkFailure={checkFailure}
        importing={importing}
        onChoose={(more) => check({ ...preview.choices, ...more })}
        onChooseFile={chooseFile}
      />
    );
  }
  if (checking.isPending) {
    return (
      <Screen title={t('preview.title')} subtitle={fileName}>
        <SendingProgress progress={checking.progress} afterwards={t('sending.checking')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')}>
      {checkFailure}
      <ImportCard onChooseFile={chooseFile} />
      <ExportCard businessId={businessId} />
    </Screen>
  );
}
