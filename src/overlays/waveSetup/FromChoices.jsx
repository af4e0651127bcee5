import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ChipChoices,
  useOffer,
} from '../../components/filters/ChipChoices.jsx';
import { FindChips } from '../../components/filters/FindChips.jsx';
import { useChipCounts } from '../../components/filters/useChips.js';
import { PlaylistCover } from '../../components/playlists/PlaylistCover.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { RadioRow } from '../../components/ui/RadioRow.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { useIsComputer } from '../../hooks/useLayout.js';
import { toggleChip } from '../../library/chips.js';
import { playlistChip } from '../../library/chipsOfRules.js';

const groupOf = kind => ({ name: kind, kinds: [kind], widens: true });
const allBut = (kind, chips) => chips.filter(chip => chip.kind !== kind);

function Genres({ from: { chips, change } }) {
  const isComputer = useIsComputer();
  return (
    <QueryResult query={useChipCounts('tracks', allBut('genre', chips))}>
      {() => (
        <FindChips
          autoFocus={isComputer}
          list="tracks"
          chips={chips}
          group={groupOf('genre')}
          onToggle={chip => change(toggleChip(chips, chip))}
        />
      )}
    </QueryResult>
  );
}

function Decades({ from: { chips, change } }) {
  const { t } = useTranslation('wave');
  const offer = useOffer('tracks', chips, groupOf('decade'));
  return (
    <QueryResult query={useChipCounts('tracks', allBut('decade', chips))}>
      {() =>
        offer.length > 0 ? (
          <ChipChoices
            label={t('from.decade')}
            offer={offer}
            onToggle={chip => change(toggleChip(chips, chip))}
          />
        ) : (
          <Text tone="secondary">{t('from.noDecades')}</Text>
        )
      }
    </QueryResult>
  );
}

function Playlists({ from: { chips, change, playlists }, onDone }) {
  const { t } = useTranslation('wave');
  const chosenId = chips.find(({ kind }) => kind === 'playlist')?.value;
  function choose(...ids) {
    change([...allBut('playlist', chips), ...ids.map(playlistChip)]);
    onDone();
  }
  return (
    <QueryResult query={playlists}>
      {items => (
        <View role="radiogroup" aria-label={t('from.playlist')}>
          <RadioRow
            title={t('from.any')}
            caption={t('from.anyPlaylist')}
            isChosen={!chosenId}
            onPress={() => choose()}
          />
          {items.map(playlist => (
            <RadioRow
              key={playlist.id}
              leading={<PlaylistCover playlist={playlist} size={44} />}
              title={playlist.name}
              caption={t('library:count.tracks', {
                count: playlist.trackCount,
              })}
              isChosen={playlist.id === chosenId}
              onPress={() => choose(playlist.id)}
            />
          ))}
        </View>
      )}
    </QueryResult>
  );
}

/** By kind, what a row of "From" opens. */
export const FROM_CHOICES = {
  genre: Genres,
  decade: Decades,
  playlist: Playlists,
};
