import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../../components/kit';
import { Counts } from './Counts';
import { RefusedRows } from './ReportRows';

export function ImportResult({ businessId, report, onChooseFile }) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const seeProducts = () => navigation.popTo('Products', { businessId });
  return (
    <Screen
      title={t('title')}
      footer={<Button label={t('result.seeProducts')} onPress={seeProducts} />}
    >
      <EmptyState
        icon="checkmark-circle"
        tone="success"
        title={t('result.title', { count: report.created + report.updated })}
      />
      <Counts report={report} />
      <RefusedRows report={report} />
      <Button needsNetwork variant="secondary" label={t('chooseAnother')} onPress={onChooseFile} />
    </Screen>
  );
}
