import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { UndoButton } from '../../../components/changes/UndoButton';
import { Button, EmptyState, Footnote, Row, Screen, Stack } from '../../../components/kit';
import { CatalogLinks } from '../productList/CatalogLinks';
import { Counts } from './Counts';
import { RefusedRows, WarnedRows } from './ReportRows';

export function ImportResult({ business, report, hidMissing, onChooseFile, onUndone }) {
  const { t } = useTranslation('imports');
  const businessId = business.id;
  const navigation = useNavigation();
  const seeProducts = () => navigation.popTo('Products', { businessId });
  const title = t('result.title', { count: report.created + report.updated });
  return (
    <Screen
      title={t('title')}
      footer={<Button label={t('result.seeProducts')} onPress={seeProducts} />}
    >
      <EmptyState
        icon="checkmark-circle"
        tone="success"
        title={title}
        message={hidMissing ? t('result.hidden', { count: report.missing.count }) : undefined}
      />
      <Counts report={report} />
      {report.created > 0 && (
        <Row wrap justify="center">
          {/* Variants share their photos, so grouping comes first. */}
          <CatalogLinks business={business} screens={['SuggestedGroups', 'AddPhotos']} />
        </Row>
      )}
      <RefusedRows report={report} />
      <WarnedRows report={report} />
      {report.changeId && (
        <Stack gap="sm">
          <UndoButton
            businessId={businessId}
            changeId={report.changeId}
            title={title}
            label={t('result.undo')}
            onUndone={onUndone}
          />
          <Footnote align="center">{t('result.undoLater')}</Footnote>
        </Stack>
      )}
      <Button needsNetwork variant="secondary" label={t('chooseAnother')} onPress={onChooseFile} />
    </Screen>
  );
}
