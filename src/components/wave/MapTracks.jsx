import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListener } from '../../hooks/useServices.js';
import { SubjectRow } from '../library/SubjectRow.jsx';
import { useLibraryItem } from '../library/useLibrary.js';
import { RowCard } from '../ui/Card.jsx';
import { Icon } from '../ui/Icon.jsx';
import { LoadingRows } from '../ui/Loading.jsx';
import { QueryResult } from '../ui/QueryResult.jsx';
import { GroupHeading } from '../ui/Text.jsx';

/** Plays the track at once. The wave carries on after it. */
function PlayNowRow({ track }) {
  const { t } = useTranslation('wave');
  const { player } = useListener();

  function play() {
    if (player.state.get().current?.track.id === track.id) {
      player.play();
    } else {
      player.playNow([track]);
    }
  }

  return (
    <SubjectRow
      subject={{ track }}
      label={t('picked.listenTo', track)}
      trailing={<Icon glyph={Play} size={18} tone="secondary" />}
      onPress={play}
    />
  );
}

/** The track of the dot that was tapped. */
export function ChosenTrack({ trackId }) {
  return (
    <RowCard aria-live="polite">
      <QueryResult
        query={useLibraryItem('tracks', trackId)}
        loading={<LoadingRows count={1} />}
      >
        {track => <PlayNowRow track={track} />}
      </QueryResult>
    </RowCard>
  );
}

export function LikedNearby({ neighbors }) {
  const { t } = useTranslation('wave');
  return (
    neighbors.length > 0 && (
      <View>
        <GroupHeading style={styles.heading}>
          {t('map.legend.liked')}
        </GroupHeading>
        {neighbors.map(({ track }) => (
          <PlayNowRow key={track.id} track={track} />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: 4 },
});
