import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUndo } from '../../../components/changes/useUndo';
import { useKeptState } from '../../../components/form/useKeptState';
import {
  Button,
  EmptyState,
  ErrorNotice,
  OfflineReason,
  PagedList,
  Row,
  Screen,
  Text,
} from '../../../components/kit';
import { useCreateGroups } from '../../../services/changes';
import { useGroupSuggestions } from '../../../services/groups';
import { SuggestionCard } from './SuggestionCard';

const keyOf = ({ variants }) => variants[0].productId;

const inputOf = ({ variants, ...group }) => ({
  ...group,
  variants: variants.map(({ productId, optionValues }) => ({ productId, optionValues })),
});

export function SuggestedGroupsScreen({ route }) {
  const { businessId } = route.params;
  const { t } = useTranslation('groups', { keyPrefix: 'suggested' });
  const [cursor, setCursor] = useState(null);
  const suggestions = useGroupSuggestions(businessId, cursor);
  const create = useCreateGroups(businessId);
  const { announce } = useUndo(businessId);
  // A suggestion that was turned down comes again, and must stay unticked.
  const [{ unticked }, keep] = useKeptState(`suggestedGroups/${businessId}`, { unticked: [] });

  const { items = [], total, nextCursor } = suggestions.data ?? {};
  const isTicked = (group) => !unticked.includes(keyOf(group));
  const ticked = items.filter(isTicked);

  function tick(groups, isOn) {
    const keys = groups.map(keyOf);
    keep({ unticked: [...unticked.filter((key) => !keys.includes(key)), ...(isOn ? [] : keys)] });
  }

  function finish({ change }) {
    announce(change);
    if (!nextCursor) setCursor(null);
  }

  const confirmTicked = () => create.mutate({ groups: ticked.map(inputOf) }, { onSuccess: finish });

  const header = items.length > 0 && (
    <>
      <Text color="muted">{t('about')}</Text>
      <Row>
        <Text variant="label" grow>
          {total > items.length
            ? t('some', { shown: items.length, total })
            : t('count', { count: total })}
        </Text>
        <Button
          small
          variant="ghost"
          label={t(ticked.length > 0 ? 'untickAll' : 'tickAll')}
          onPress={() => tick(items, ticked.length === 0)}
        />
      </Row>
    </>
  );
  const footer = items.length > 0 && (
    <>
      <ErrorNotice error={create.error} namespace="groups" />
      <OfflineReason />
      <Button
        needsNetwork
        label={t(ticked.some(({ addsTo }) => addsTo) ? 'save' : 'confirm', {
          count: ticked.length,
        })}
        disabled={ticked.length === 0}
        busy={create.isPending || suggestions.isFetching}
        onPress={confirmTicked}
      />
    </>
  );
  return (
    <Screen title={t('title')} scroll={false} footer={footer} onRefresh={suggestions.refetch}>
      <PagedList
        query={suggestions}
        items={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => (
          <SuggestionCard
            group={item}
            isTicked={isTicked(item)}
            onTick={(isOn) => tick([item], isOn)}
          />
        )}
        header={header}
        footer={
          (nextCursor || cursor) && (
            <Button
              variant="secondary"
              label={t(nextCursor ? 'next' : 'first')}
              onPress={() => setCursor(nextCursor)}
            />
          )
        }
        empty={
          <EmptyState icon="albums-outline" title={t('noneTitle')} message={t('noneMessage')}>
            <Button label={t('toProducts')} to={{ screen: 'Products', params: { businessId } }} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
