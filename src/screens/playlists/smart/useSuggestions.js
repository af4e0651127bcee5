import { useQuery } from '@tanstack/react-query';
import difference from 'lodash/difference.js';
import uniq from 'lodash/uniq.js';
import { bestMatches } from '../../../../protocol/bestMatches.js';
import { SEARCH_MIN_CHARS } from '../../../../protocol/library.js';
import { useDebounced } from '../../../hooks/useDebounced.js';
import { useListener } from '../../../hooks/useServices.js';

const SHOWN = 5;
const CHIP_KINDS = { genre: 'genre', label: 'label', codec: 'format' };
const SEARCHED = {
  artist: 'artists',
  albumArtist: 'artists',
  album: 'albums',
  composer: 'composers',
  work: 'works',
};

/** The library's names that go with what is typed, or its commonest while there is no name yet. */
export function useSuggestions({ field, names, typed }) {
  const { api } = useListener();
  const kind = CHIP_KINDS[field];
  const q = useDebounced(typed.trim());
  const { data: known = [] } = useQuery({
    queryKey: ['rule-names', field, kind ?? q],
    async queryFn({ signal }) {
      const found = kind
        ? (await api.get('/tracks/chips', { query: { kind }, signal })).chips
        : (await api.get('/search', { query: { q }, signal }))[SEARCHED[field]];
      return found.map(one => ({ name: one.value ?? one.name ?? one.title }));
    },
    enabled: Boolean(kind || (SEARCHED[field] && q.length >= SEARCH_MIN_CHARS)),
    meta: { changesWith: ['library'] },
  });
  const offered = typed.trim() ? bestMatches(known, typed) : known;
  return typed.trim() || names.length === 0
    ? difference(uniq(offered.map(({ name }) => name)), names).slice(0, SHOWN)
    : [];
}
