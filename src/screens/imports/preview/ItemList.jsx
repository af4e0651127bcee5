import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button.jsx';
import { LoadingRows } from '../../../components/ui/Loading.jsx';
import { Notice } from '../../../components/ui/Notice.jsx';
import { QueryResult } from '../../../components/ui/QueryResult.jsx';
import { FailureNote } from '../../../components/ui/TextField.jsx';
import { useListener } from '../../../hooks/useServices.js';
import { answerTo, withAnswer } from '../../../imports/choices.js';
import { fetchItems, fetchMissingList } from '../../../imports/importsApi.js';
import { ItemHeadings, ItemRow } from './ItemRow.jsx';

// Few at first, so that the button that brings them stays in sight.
const PAGE_SIZES = { first: 5, later: 50 };

function useItems({ id, state }, verdict) {
  const { api } = useListener();
  return useInfiniteQuery({
    queryKey: ['importItems', id, state, verdict],
    queryFn: ({ pageParam: cursor }) =>
      fetchItems(api, id, {
        verdict,
        cursor,
        limit: cursor ? PAGE_SIZES.later : PAGE_SIZES.first,
      }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
    meta: { changesWith: ['library'] },
  });
}

const ListLink = link => (
  <Button compact kind="link" style={styles.link} {...link} />
);

function SaveListLink({ id }) {
  const { t } = useTranslation('imports');
  const { api, platform, toasts } = useListener();
  const saving = useMutation({
    mutationFn: async () =>
      platform.sharing.saveFile({
        name: 'not-found.csv',
        type: 'text/csv',
        text: await fetchMissingList(api, id),
      }),
    onError: toasts.showFailure,
  });
  return (
    <ListLink
      icon={Download}
      title={t('items.save')}
      busy={saving.isPending}
      onPress={() => saving.mutate()}
    />
  );
}

function SameLengthLink({ count, choices, onChoices }) {
  const { t } = useTranslation('imports');
  const { agreeSameLength: isAgreed } = choices;
  return (
    count > 0 && (
      <ListLink
        title={t(isAgreed ? 'items.disagreeAll' : 'items.agreeAll', { count })}
        onPress={() => onChoices({ ...choices, agreeSameLength: !isAgreed })}
      />
    )
  );
}

/** The tracks of one verdict. Unsure ones can be answered while there are `choices` to make. */
export function ItemList({ found, verdict, hasColumns, choices, onChoices }) {
  const { t } = useTranslation('imports');
  const query = useItems(found, verdict);
  const asks = verdict === 'unsure' && Boolean(choices);
  const shape = { verdict, hasColumns };
  if (found[verdict] === 0) {
    return <Notice title={t(`verdicts.${verdict}.none`)} />;
  }
  return (
    <QueryResult
      query={query}
      loading={
        <LoadingRows count={Math.min(found[verdict], PAGE_SIZES.first)} />
      }
    >
      {items => (
        <View role="tabpanel" aria-label={t(`verdicts.${verdict}.title`)}>
          <ItemHeadings {...shape} state={found.state} />
          {items.map(item => (
            <ItemRow
              key={item.id}
              {...shape}
              item={item}
              answer={asks ? answerTo(choices, item) : item.taken}
              onAnswer={
                asks && (isSame => onChoices(withAnswer(choices, item, isSame)))
              }
            />
          ))}
          <FailureNote error={query.error} />
          <View style={styles.links}>
            {query.hasNextPage && (
              <ListLink
                title={t('items.more', {
                  count: found[verdict] - items.length,
                })}
                busy={query.isFetchingNextPage}
                onPress={() => query.fetchNextPage()}
              />
            )}
            {asks && (
              <SameLengthLink
                count={found.sameLength}
                choices={choices}
                onChoices={onChoices}
              />
            )}
            {verdict === 'missing' && <SaveListLink id={found.id} />}
          </View>
        </View>
      )}
    </QueryResult>
  );
}

const styles = StyleSheet.create({
  links: {
    marginHorizontal: -10,
    marginBottom: -8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  link: { maxWidth: '100%', paddingHorizontal: 9 },
});
