import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeSubject } from '../../components/library/facts.js';
import { usePageLink } from '../../components/library/libraryActions.js';
import { SubjectRow } from '../../components/library/SubjectRow.jsx';
import { Cover } from '../../components/ui/Cover.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { useIsCurrent } from '../../hooks/usePlayer.js';
import { useListener } from '../../hooks/useServices.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { lengthName } from './words.js';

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

function Amount({ share, children }) {
  const styles = useStyles();
  return (
    <View style={styles.amount}>
      <Text variant="caption" tone="secondary">
        {children}
      </Text>
      <View style={styles.bar}>
        <View style={[styles.share, { flex: share }]} />
      </View>
    </View>
  );
}

/** The Row props for what an entry is ranked by. A cramped phone needs the room for its name. */
function useAmount(list, entry, leader) {
  const { t } = useTranslation();
  const words = {
    plays: t('library:count.timesPlayed', { count: entry.plays }),
    durationMs: lengthName(t, entry.durationMs, 'shortLength'),
  };
  const [rankedBy, other] = RANKED_BY_TIME.includes(list)
    ? ['durationMs', 'plays']
    : ['plays', 'durationMs'];
  const caption = (entry.track ?? entry.album)?.artistName ?? words[other];
  return useLayout().cramped
    ? { caption: joinFacts(words[rankedBy], caption) }
    : {
        caption,
        trailing: (
          <Amount share={entry[rankedBy] / leader[rankedBy]}>
            {words[rankedBy]}
          </Amount>
        ),
      };
}

/** The entry at `place` among the `entries` of one `list` of the figures. A track plays, and the others lead to their pages. */
export function RankedRow({ list, entries, place, coverSize, ...row }) {
  const styles = useStyles();
  const { t } = useTranslation('listening');
  const { track, album, artist } = entries[place];
  const subject = { track, album, artist };
  const link = usePageLink(subject);
  const play = usePlayRanking(entries);
  const isCurrent = useIsCurrent(track);
  return (
    <SubjectRow
      subject={subject}
      tone={isCurrent ? 'accent' : 'text'}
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
      {...useAmount(list, entries[place], entries[0])}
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
