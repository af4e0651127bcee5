import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeSubject } from '../../components/library/facts.js';
import { usePageLink } from '../../components/library/libraryActions.js';
import { SubjectRow } from '../../components/library/SubjectRow.jsx';
import { Cover } from '../../components/ui/Cover.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { useListener } from '../../hooks/useServices.js';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { lengthName, playsName } from './words.js';

const RANKED_BY_TIME = ['topArtists', 'topAlbums'];
const CONTEXT = { kind: 'library', nameKeys: ['listening:rankings.topTracks'] };

/** Returns a function that plays ranked tracks, given the player's options. */
export function usePlayRanking(entries) {
  const { player } = useListener();
  return options =>
    player.playTracks(
      entries.map(({ track }) => track),
      { context: CONTEXT, ...options },
    );
}

function Amount({ list, entry, leader }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const byTime = RANKED_BY_TIME.includes(list);
  const field = byTime ? 'durationMs' : 'plays';
  return (
    <View style={styles.amount}>
      <Text variant="caption" tone="secondary">
        {byTime
          ? lengthName(t, entry.durationMs, 'shortLength')
          : playsName(t, entry.plays)}
      </Text>
      <View style={styles.bar}>
        <View style={[styles.share, { flex: entry[field] / leader[field] }]} />
      </View>
    </View>
  );
}

/** The entry at `place` among the `entries` of one `list` of the figures. A track plays, and the others lead to their pages. */
export function RankedRow({ list, entries, place, coverSize, ...row }) {
  const styles = useStyles();
  const { t } = useTranslation('listening');
  const { plays, durationMs, ...subject } = entries[place];
  const { track, album, artist } = subject;
  const link = usePageLink(subject);
  const play = usePlayRanking(entries);
  const isCurrent = usePlayerState(
    state => Boolean(track) && state.current?.track.id === track.id,
  );
  return (
    <SubjectRow
      subject={subject}
      tone={isCurrent ? 'accent' : 'text'}
      caption={artist ? playsName(t, plays) : (track ?? album).artistName}
      leading={
        <>
          <Text
            variant="time"
            tone="secondary"
            style={entries.length > 9 && styles.widePlace}
          >
            {t('number', { count: place + 1 })}
          </Text>
          <Cover {...describeSubject(t, subject).cover} size={coverSize} />
        </>
      }
      trailing={
        <Amount list={list} entry={{ plays, durationMs }} leader={entries[0]} />
      }
      {...(track ? { onPress: () => play({ index: place }) } : link)}
      {...row}
    />
  );
}

const useStyles = themedStyles(colors => ({
  widePlace: { minWidth: 22 },
  amount: { alignItems: 'flex-end', gap: 5 },
  bar: {
    width: 48,
    height: 3,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.hairline,
  },
  share: { borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
