import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../../../api/failures';
import {
  Button,
  Notice,
  OfflineReason,
  QueryState,
  Sheet,
  Skeleton,
} from '../../../../components/kit';
import { useErrorText } from '../../../../i18n/errorText';
import { useBulkEdit, useBulkPreview } from '../../../../services/changes';
import { EditPreview } from './EditPreview';

/** Shows what `edit` will do, and does just that. Its children ask for it; until then there is none. */
export function EditSheet({ business, kind, selection, edit, onDone, onClose, children }) {
  const { t } = useTranslation('productList');
  const errorText = useErrorText('productList');
  const preview = useBulkPreview(business.id, { selection, edit });
  const apply = useBulkEdit(business.id);
  const isShown = edit && preview.isSuccess && !preview.isPlaceholderData && !preview.isFetching;
  const count = isShown ? preview.data.count : 0;

  const refusal = edit && isRefusal(preview.error) ? preview.error : null;
  const failure = refusal ?? apply.error;
  const [reason = failure] = Object.values(failure?.details?.fields ?? {});

  const confirm = () =>
    apply
      .mutateAsync({ selection, edit, fingerprint: preview.data.fingerprint })
      .then(onDone, ({ code }) => code === 'preview_outdated' && preview.refetch());

  const footer = (
    <>
      {reason && <Notice tone="danger" message={errorText(reason)} />}
      <OfflineReason />
      <Button
        needsNetwork
        variant={kind === 'delete' ? 'danger' : 'primary'}
        label={count > 0 ? t(`confirm.${kind}`, { count }) : t(`edits.${kind}`)}
        disabled={count === 0}
        busy={apply.isPending}
        onPress={confirm}
      />
    </>
  );
  return (
    <Sheet title={t(`edits.${kind}`)} footer={footer} onClose={onClose}>
      {children}
      {edit && !refusal ? (
        <QueryState query={preview} skeleton={<Skeleton height={120} />}>
          {(shown) => <EditPreview kind={kind} preview={shown} isOutdated={!isShown} />}
        </QueryState>
      ) : null}
    </Sheet>
  );
}
