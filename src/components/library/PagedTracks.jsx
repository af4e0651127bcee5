import { useCallback, useRef } from 'react';
import { useListener } from '../../hooks/useServices.js';
import { PagedList } from './PagedList.jsx';
import { TrackRow } from './TrackRow.jsx';

/** A PagedList of tracks. A tap plays on from there through the whole list, as `context`. */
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
  return (
    <PagedList
      ref={paged}
      kind="tracks"
      renderItem={(track, position) => (
        <TrackRow
          track={track}
          index={position}
          onPlay={playFrom}
          sort={list.sorting.sort}
        />
      )}
      {...list}
    />
  );
}
