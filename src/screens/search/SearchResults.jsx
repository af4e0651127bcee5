import union from 'lodash/union.js';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { SEARCH_RESULTS } from '../../../protocol/browsing.js';
import { useNamedChips } from '../../components/filters/useChips.js';
import { PageRow } from '../../components/library/SubjectRow.jsx';
import { TrackList } from '../../components/library/TrackList.jsx';
import {
  useOnlyDownloads,
  useSearch,
} from '../../components/library/useLibrary.js';
import {
  SelectableList,
  useSelectableList,
} from '../../components/selection/useSelectableList.js';
import { Notice } from '../../components/ui/Notice.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { Section } from '../../components/ui/Section.jsx';
import { TabStrip } from '../../components/ui/TabStrip.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { usePlayer } from '../../hooks/usePlayer.js';
import { listOfItems } from '../../selection/picks.js';
import { NamedFilters } from './NamedFilters.jsx';
import { NAME_KINDS, NameRow } from './NameRow.jsx';

// A browser would drop the field's focus at any scroll, our own to the top included.
const KEYBOARD_DISMISS = Platform.select({ web: 'none', default: 'on-drag' });

const PREVIEWED = { artists: 3, albums: 3, tracks: 20 };
const RESULT_KINDS = [...Object.keys(PREVIEWED), ...NAME_KINDS];
const ALWAYS_OFFERED = ['all', ...Object.keys(PREVIEWED)];

const kindsIn = found => RESULT_KINDS.filter(kind => found?.[kind]?.length > 0);

/** What was found as the rows of one list: all of one kind, or the best of each under headings. */
function resultRows(found, shownKind) {
  const rowsOf = kind =>
    (found[kind] ?? []).map((item, index) => ({ type: kind, item, index }));
  if (shownKind !== 'all') {
    return rowsOf(shownKind);
  }
  const section = (kind, rows, hasMore) =>
    rows.length > 0 ? [{ type: 'heading', kind, hasMore }, ...rows] : [];
  const preview = kind =>
    section(
      kind,
      rowsOf(kind).slice(0, PREVIEWED[kind]),
      found[kind].length > PREVIEWED[kind],
    );
  return [
    ...preview('artists'),
    // One heading for them all keeps the tracks within reach.
    ...section(
      'names',
      NAME_KINDS.flatMap(kind => rowsOf(kind).slice(0, 1)),
    ),
    ...preview('albums'),
    ...preview('tracks'),
  ];
}

function NothingFound({ kind, text }) {
  const { t } = useTranslation('library', { keyPrefix: 'search' });
  const onlyDownloads = useOnlyDownloads();
  return (
    <Notice
      role="status"
      icon={SearchX}
      title={t(
        onlyDownloads && kind === 'all' ? 'noDownloads' : `none.${kind}`,
        { text },
      )}
      caption={t(onlyDownloads ? 'noDownloadsHint' : 'noneHint', {
        context: kind,
      })}
    />
  );
}

export function SearchResults({ text, tab, onTabChange, onChoose }) {
  const { t } = useTranslation('library');
  const player = usePlayer();
  const { gutter } = useLayout();
  const list = useRef(null);
  const kind = RESULT_KINDS.includes(tab) ? tab : 'all';
  const search = useSearch({
    q: text,
    limit: SEARCH_RESULTS[kind === 'all' ? 'default' : 'max'],
  });
  const found = search.data;
  const named = useNamedChips(text);
  const note = useOnlyDownloads()
    ? 'onlyDownloads'
    : found?.corrected && 'corrected';
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [text, kind]);

  const { above, tracks, albums } = useMemo(() => {
    const rows = found ? resultRows(found, kind) : [];
    const shown = type =>
      rows.filter(row => row.type === type).map(row => row.item);
    return {
      above: rows.filter(row => row.type !== 'tracks'),
      tracks: shown('tracks'),
      albums: { kind: 'albums', ...listOfItems(shown('albums')) },
    };
  }, [found, kind]);
  const albumList = useSelectableList(albums, { main: tracks.length === 0 });

  function playFrom(sorted, index) {
    onChoose();
    player.playTracks(union(sorted, found.tracks), {
      index,
      context: { kind: 'search', name: text },
    });
  }

  function renderRow(row) {
    if (row.type === 'heading') {
      return (
        <View style={styles.heading}>
          <Section
            title={t(`tabs.${row.kind}`)}
            onSeeAll={row.hasMore && (() => onTabChange(row.kind))}
          />
        </View>
      );
    }
    const { type, item, index } = row;
    switch (type) {
      case 'albums':
        return (
          <SelectableList value={albumList}>
            <PageRow album={item} index={index} onOpen={onChoose} />
          </SelectableList>
        );
      case 'artists':
        return <PageRow artist={item} onOpen={onChoose} />;
      default:
        return <NameRow kind={type} item={item} onOpen={onChoose} />;
    }
  }

  return (
    <>
      <View style={[styles.top, { paddingHorizontal: gutter }]}>
        <TabStrip
          label={t('search.results')}
          tabs={union(ALWAYS_OFFERED, kindsIn(found), [kind]).map(value => ({
            value,
            title: t(`tabs.${value}`),
          }))}
          value={kind}
          onChange={onTabChange}
        />
        <NamedFilters key={text} named={named} onOpen={onChoose} />
        {note && (
          <Text role="status" variant="caption" tone="secondary">
            {t(`search.${note}`)}
          </Text>
        )}
      </View>
      <TrackList
        ref={list}
        tracks={tracks}
        above={above}
        renderAbove={renderRow}
        onPlay={playFrom}
        keyboardDismissMode={KEYBOARD_DISMISS}
        ListEmptyComponent={
          <QueryResult query={search.isPlaceholderData ? {} : search}>
            {() => (
              <NothingFound
                kind={named.length > 0 ? 'names' : kind}
                text={text}
              />
            )}
          </QueryResult>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: { paddingVertical: 8, gap: 12 },
  heading: { paddingTop: 14, paddingBottom: 8 },
});
