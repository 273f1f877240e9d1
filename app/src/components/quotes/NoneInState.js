import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../kit';

/** Fills a list that <StateFilter> has emptied. */
export function NoneInState() {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  return (
    <EmptyState icon="file-tray-outline" tone="neutral" title={t('noneInState.title')}>
      <Button
        variant="secondary"
        label={t('noneInState.showAll')}
        onPress={() => navigation.setParams({ state: undefined })}
      />
    </EmptyState>
  );
}
