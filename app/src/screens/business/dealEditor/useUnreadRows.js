import { conflict } from '@lukluk/domain/api/problem';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../../components/kit';

const MOST_NAMED = 5;

/** The rows of a pasted list that made no special. `check` throws unless they may be left out. */
export function useUnreadRows() {
  const { t } = useTranslation('planner');
  const [rows, setRows] = useState([]);

  async function check() {
    if (rows.length === 0) return;
    const isMeant = await confirm({
      title: t('paste.unread', { count: rows.length }),
      message: rows
        .slice(0, MOST_NAMED)
        .map(({ text }) => text)
        .join('\n'),
      confirmLabel: t('paste.saveAnyway'),
      cancelLabel: t('steep.correct'),
    });
    if (!isMeant) throw conflict('unread_rows', 'Rows of the list are not settled.');
  }

  return { rows, setRows, check };
}
