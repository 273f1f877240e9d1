import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/errorText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

/** Fills the place of content that could not be loaded. */
export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (error.status === 403) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        tone="warning"
        title={t('denied.title')}
        message={t('denied.message')}
      >
        <Button label={t('denied.action')} variant="secondary" to={{ screen: 'Businesses' }} />
      </EmptyState>
    );
  }
  if (error.status === 404) {
    return (
      <EmptyState
        icon="compass-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
      >
        <Button label={t('notFound.action')} variant="secondary" to={{ screen: 'Home' }} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('loadFailed')}
      message={errorText(error)}
    >
      <Button label={t('actions.retry')} icon="refresh" onPress={() => onRetry()} />
    </EmptyState>
  );
}

/** Says in place why an action failed. With no error it draws nothing. */
export function ErrorNotice({ error, namespace, onRetry, ...props }) {
  const { t } = useTranslation();
  const errorText = useErrorText(namespace);
  if (!error) return null;
  return (
    <Notice tone="danger" message={errorText(error)} {...props}>
      {onRetry && (
        <Button small variant="secondary" label={t('actions.retry')} onPress={() => onRetry()} />
      )}
    </Notice>
  );
}
