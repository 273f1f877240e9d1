import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, SearchBar, SelectChip } from '../../../../components/kit';
import { useInboxCounts } from '../../../../services/inbox';
import { useInboxFilters, VIEWS } from './views';

export function InboxSearch() {
  const { t } = useTranslation('desk');
  const navigation = useNavigation();
  const { view, q } = useInboxFilters();
  // Whoever is on the phone does not know the state of their request, so a new search looks in all.
  const search = (text) => navigation.setParams({ q: text || undefined, state: q && view });
  return <SearchBar value={q} placeholder={t('inbox.search')} onSearch={search} />;
}

/** With `isCompact`, the views that are seldom needed wait behind one chip. */
export function InboxViews({ businessId, isCompact }) {
  const { t } = useTranslation('desk');
  const navigation = useNavigation();
  const { view } = useInboxFilters();
  const counts = useInboxCounts(businessId).data ?? {};
  const show = (state) => navigation.setParams({ state });

  const options = VIEWS.filter(
    ({ name }) => name !== 'unread' || view === name || counts.unreadMessages > 0,
  ).map(({ name, count, isDaily }) => ({
    value: name,
    label: [t(`views.${name}`), counts[count]].filter(Boolean).join(' '),
    hasChip: isDaily || !isCompact,
  }));
  const others = options.filter(({ hasChip }) => !hasChip);

  return (
    <ChipRow>
      <Chip label={t('views.all')} selected={!view} onPress={() => show(undefined)} />
      {options
        .filter(({ hasChip }) => hasChip)
        .map(({ value, label }) => (
          <Chip key={value} label={label} selected={value === view} onPress={() => show(value)} />
        ))}
      {isCompact && (
        <SelectChip
          label={t('views.more')}
          options={others}
          value={view}
          selected={others.some(({ value }) => value === view)}
          onChange={show}
        />
      )}
    </ChipRow>
  );
}
