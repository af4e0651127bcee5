import clamp from 'lodash/clamp.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DAY_MS } from '../../../protocol/calendar.js';
import { AlbumShelf } from '../../components/library/tiles/AlbumShelf.jsx';
import { Shelf } from '../../components/library/tiles/Shelf.jsx';
import { TILE_GAP } from '../../components/library/tiles/Tile.jsx';
import { useNow } from '../../hooks/useNow.js';
import { SECTION_GAP } from '../../theme/metrics.js';
import { MixTile } from './MixTile.jsx';

const BETWEEN_SHELVES = 36;
// Room for a heading and its "See all".
const NARROWEST_COLUMNS = 2;
const SHARED_FROM_COLUMNS = 6;
// Any longer, and a month's name could mean either of two.
const NAMED_BY_MONTH_MS = 330 * DAY_MS;

// A genre may be named by a number, as an artist's id is.
export const keyOfMix = ({ kind, id }) => `${kind} ${id}`;

/** How two shelves divide one line's `columns`: evenly, unless one needs less. */
function shareLine(width, columns, mixCount, albumCount) {
  const room = Math.max(
    Math.ceil(columns / 2),
    columns - Math.max(albumCount, NARROWEST_COLUMNS),
  );
  return {
    columns: clamp(mixCount, NARROWEST_COLUMNS, room),
    size: (width - BETWEEN_SHELVES - (columns - 2) * TILE_GAP) / columns,
  };
}

function ForgottenFavourites(shelf) {
  const { t } = useTranslation('home');
  const nowMs = useNow();
  function captionOf({ lastPlayedAt }) {
    const time = new Date(lastPlayedAt);
    const isByMonth = nowMs - time < NAMED_BY_MONTH_MS;
    return t(isByMonth ? 'forgotten.inMonth' : 'forgotten.inYear', { time });
  }
  return (
    <AlbumShelf title={t('forgotten.title')} captionOf={captionOf} {...shelf} />
  );
}

/** The day's mixes and forgotten favourites. On a wide page they share a line, until "See all" gives each its own. */
export function Suggestions({ mixes, forgotten, width, tiles }) {
  const { t } = useTranslation('home');
  const [showsAll, setShowsAll] = useState(false);
  const shelves = [mixes, forgotten].filter(({ length }) => length > 0).length;
  const isShared =
    shelves === 2 && tiles.columns >= SHARED_FROM_COLUMNS && !showsAll;
  const fit = isShared
    ? shareLine(width, tiles.columns, mixes.length, forgotten.length)
    : { ...tiles, columns: mixes.length };
  const onSeeAll = isShared ? () => setShowsAll(true) : undefined;
  const mixesWidth = fit.columns * (fit.size + TILE_GAP) - TILE_GAP;
  return (
    shelves > 0 && (
      <View style={isShared ? styles.oneLine : styles.twoLines}>
        {mixes.length > 0 && (
          <View style={isShared && { width: mixesWidth }}>
            <Shelf
              title={t('mixes.title')}
              fit={fit}
              total={mixes.length}
              onSeeAll={onSeeAll}
            >
              {mixes.slice(0, fit.columns).map((mix, place) => (
                <MixTile
                  key={keyOfMix(mix)}
                  mix={mix}
                  place={place}
                  size={fit.size}
                />
              ))}
            </Shelf>
          </View>
        )}
        {forgotten.length > 0 && (
          <View style={isShared && styles.rest}>
            <ForgottenFavourites
              albums={forgotten}
              minTileSize={fit.size - 1}
              onSeeAll={onSeeAll}
            />
          </View>
        )}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  oneLine: { flexDirection: 'row', gap: BETWEEN_SHELVES },
  twoLines: { gap: SECTION_GAP },
  rest: { flex: 1 },
});
