import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/kit';
import { useOwnMatches } from '../../../../services/inbox';
import { isUnpriced, offerOnLine } from './lineValues';
import { offerOfProduct } from './offers';

const needsNoLook = (match) => match?.fit === 'sure' && match.stock !== 0;

/** The `count` of unanswered lines, asked for by name, with a sure match that is not sold out. */
export function useSureMatches(request, { values: { lines }, setFieldValue }) {
  const matched = useOwnMatches(request).data;
  const best = useMemo(
    () => new Map(matched?.map(({ lineId, matches }) => [lineId, matches[0]])),
    [matched],
  );
  const isSure = (line) => needsNoLook(best.get(line.id)) && !line.item && isUnpriced(line);
  const answer = (line, index) =>
    isSure(line)
      ? offerOnLine(line, request.lines[index], offerOfProduct(best.get(line.id)))
      : line;
  return {
    count: lines.filter(isSure).length,
    take: () => setFieldValue('lines', lines.map(answer)),
  };
}

export function TakeSure({ sure: { count, take }, ...props }) {
  const { t } = useTranslation('desk');
  return (
    <Button
      small
      variant="soft"
      icon="add-circle-outline"
      label={t('table.takeSure', { count })}
      onPress={take}
      {...props}
    />
  );
}
