import { useCallback, useRef } from 'react';
import { useIsComputer } from '../../../hooks/useLayout.js';
import { useListener } from '../../../hooks/useServices.js';
import { PagedTable } from '../../table/PagedTable.jsx';
import { PagedList } from './PagedList.jsx';
import { TrackRow } from '../TrackRow.jsx';

/** A PagedList of tracks, which is a table on a computer. A track plays on through the whole list, as `context`. */
export function PagedTracks({ context, ...list }) {
  const { library } = useListener();
  const paged = useRef(null);
  const playFrom = useCallback(
    position => {
      const { query, rows } = paged.current;
      library.playFrom(query, { ...rows.at(position), context });
    },
    [library, context],
  );
  const lastPressed = useRef(null);
  const table = { Rows: PagedTable, lastPressed, onPlay: playFrom };
  return (
    <PagedList
      ref={paged}
      kind="tracks"
      context={context}
      renderItem={(track, position) => (
        <TrackRow
          track={track}
          index={position}
          onPlay={playFrom}
          sort={list.sorting.sort}
        />
      )}
      {...(useIsComputer() && table)}
      {...list}
    />
  );
}
