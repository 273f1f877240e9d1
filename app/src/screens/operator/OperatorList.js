import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, EmptyState, PagedList, SearchBar } from '../../components/kit';
import { useOperatorList } from '../../services/operator';

/**
 * One of the operator's lists, with its words under `lists.<name>`. What is searched for stays out of
 * the address, since it may be someone's number.
 */
export function OperatorList({ name, endpoint, params, card: ItemCard, icon, states, header }) {
  const { t } = useTranslation('operator');
  const [q, setQ] = useState('');
  const [state, setState] = useState();
  const query = useOperatorList(endpoint, { params, query: { q, state } });
  const filters = (
    <>
      {header}
      {'q' in endpoint.query.shape && (
        <SearchBar value={q} onSearch={setQ} placeholder={t(`lists.${name}.search`)} />
      )}
      {states && (
        <ChipRow>
          {states.map((each) => (
            <Chip
              key={each}
              label={t(`states.${each}`)}
              selected={each === state}
              onPress={() => setState(each === state ? undefined : each)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
  return (
    <PagedList
      query={query}
      header={filters}
      renderItem={({ item }) => <ItemCard item={item} />}
      empty={<EmptyState icon={icon} title={t(q || state ? 'noMatch' : `lists.${name}.empty`)} />}
    />
  );
}
