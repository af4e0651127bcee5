import debounce from 'lodash/debounce.js';
import union from 'lodash/union.js';
import { useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { SEARCH_MIN_CHARS } from '../../../protocol/library.js';
import { PageFrame } from '../../components/ui/Page.jsx';
import { TYPING_PAUSE_MS } from '../../hooks/useDebounced.js';
import { useListener } from '../../hooks/useServices.js';
import { RecentSearches } from './RecentSearches.jsx';
import { SearchField } from './SearchField.jsx';
import { SearchResults } from './SearchResults.jsx';

const RECENT_SEARCHES_KEPT = 8;

/** The text and the tab live in the route, so a reload or a shared link shows the same results. */
export default function SearchScreen({ navigation, route }) {
  const { recentSearches } = useListener().library;
  const searched = String(route.params?.q ?? '');
  const [typed, setTyped] = useState(searched);
  const searchSoon = useMemo(
    () =>
      debounce(
        text => navigation.setParams({ q: text.trim() || undefined }),
        TYPING_PAUSE_MS,
      ),
    [navigation],
  );
  useEffect(() => searchSoon.cancel, [searchSoon]);

  function type(text) {
    setTyped(text);
    searchSoon(text);
  }
  function searchAgain(text) {
    type(text);
    searchSoon.flush();
  }
  function remember() {
    Keyboard.dismiss();
    recentSearches.update(earlier =>
      union([searched], earlier).slice(0, RECENT_SEARCHES_KEPT),
    );
  }

  return (
    <PageFrame
      actions={
        <SearchField
          value={typed}
          onChange={type}
          onSubmit={searchSoon.flush}
        />
      }
    >
      {searched.length >= SEARCH_MIN_CHARS ? (
        <SearchResults
          text={searched}
          tab={route.params.tab}
          onTabChange={tab => navigation.setParams({ tab })}
          onChoose={remember}
        />
      ) : (
        <RecentSearches onChoose={searchAgain} />
      )}
    </PageFrame>
  );
}
