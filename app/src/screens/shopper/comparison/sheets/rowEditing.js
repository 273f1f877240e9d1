import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/kit';
import { useRearrange } from '../../../../services/comparisons';
import { useOnline } from '../../../../services/connection';
import { useShownComparison } from '../ComparisonContext';

/** `apply` takes a list of row edits. */
export function useRowEditor() {
  const rearrange = useRearrange(useShownComparison().id);
  return {
    error: rearrange.error,
    disabled: !useOnline() || rearrange.isPending,
    apply: (edits, onSuccess) => rearrange.mutate({ edits }, { onSuccess }),
  };
}

/** Refuses a cell's substitute, or takes that back. For any other cell it draws nothing. */
export function RefuseButton({ cell: { line, quoted, supply }, editor, onDone }) {
  const { t } = useTranslation('comparisons');
  if (!quoted?.instead) return null;
  const refused = supply !== 'refused';
  return (
    <Button
      variant="secondary"
      label={t(refused ? 'row.refuse' : 'row.allow')}
      disabled={editor.disabled}
      onPress={() => editor.apply([{ type: 'setRefused', lineId: line.id, refused }], onDone)}
    />
  );
}
