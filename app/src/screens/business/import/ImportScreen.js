import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../../api/failures';
import { ErrorNotice, Screen } from '../../../components/kit';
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
  const preview = useImport(businessId, { dryRun: true });
  const commit = useImport(businessId, { dryRun: false });
  const chosen = preview.variables;

  function check(choices) {
    commit.reset();
    preview.mutate(choices);
  }

  async function chooseFile() {
    const file = await pickFile();
    if (file) check({ file });
  }

  if (commit.data) {
    return <ImportResult businessId={businessId} report={commit.data} onChooseFile={chooseFile} />;
  }
  if (preview.data) {
    return (
      <Preview
        business={business}
        fileName={chosen.file.name}
        report={preview.data}
        progress={commit.progress}
        onChooseFile={chooseFile}
        onChooseFields={(fields) => check({ ...chosen, fields })}
        onImport={(answers) => commit.mutateAsync({ ...chosen, ...answers })}
      />
    );
  }
  if (preview.isPending) {
    return (
      <Screen title={t('preview.title')} subtitle={chosen.file.name}>
        <SendingProgress progress={preview.progress} afterwards={t('sending.checking')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')}>
      <ErrorNotice
        title={chosen?.file.name}
        error={preview.error}
        onRetry={isRefusal(preview.error) ? undefined : () => check(chosen)}
      />
      <ImportCard onChooseFile={chooseFile} />
      <ExportCard businessId={businessId} />
    </Screen>
  );
}
