import { withoutScheme } from '@lukluk/domain/sharing/links';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { useReadOnlyLink } from '../../services/documents';
import { Button, Card, confirm, ErrorNotice, Section, Text, toast } from '../kit';
import { LinkButtons } from './LinkButtons';

function LiveLink({ path, title, withdraw }) {
  const { t } = useTranslation('documents');
  const url = useApi().urlOf(path);

  async function askToWithdraw() {
    const isSure = await confirm({
      title: t('link.withdrawTitle'),
      message: t('link.withdrawMessage'),
      confirmLabel: t('link.withdrawConfirm'),
      destructive: true,
    });
    if (isSure) withdraw.mutate(undefined, { onSuccess: () => toast(t('link.withdrawn')) });
  }

  return (
    <>
      <Card>
        <Text selectable>{withoutScheme(url)}</Text>
      </Card>
      <LinkButtons variant="soft" title={title} path={path} />
      <Button
        needsNetwork
        variant="danger"
        label={t('link.withdraw')}
        busy={withdraw.isPending}
        onPress={askToWithdraw}
      />
    </>
  );
}

/** Makes, sends and withdraws the link to `{ requestId }` or `{ comparisonId }`. */
export function ReadOnlyLink({ subject }) {
  const { t } = useTranslation('documents');
  const { link, make, withdraw } = useReadOnlyLink(subject);
  const path = link.data?.path;
  const title = t(`link.sentAs.${subject.requestId ? 'quotation' : 'comparison'}`);
  return (
    <Section title={t('link.title')} hint={t('link.hint')}>
      {path ? (
        <LiveLink path={path} title={title} withdraw={withdraw} />
      ) : (
        <Button
          needsNetwork
          variant="secondary"
          icon="link-outline"
          label={t('link.make')}
          busy={link.isLoading || make.isPending}
          onPress={() => make.mutate()}
        />
      )}
      <ErrorNotice error={(path ? withdraw : make).error ?? link.error} />
    </Section>
  );
}
