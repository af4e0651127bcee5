import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Credits } from '../components/info/Credits.jsx';
import { FilePath } from '../components/info/FilePath.jsx';
import { PlayFigures } from '../components/info/PlayFigures.jsx';
import { SoundPath } from '../components/info/SoundPath.jsx';
import { SubjectTitle } from '../components/library/SubjectTitle.jsx';
import { LikeButton } from '../components/listening/LikeButton.jsx';
import { Stars } from '../components/listening/Stars.jsx';
import { Blank, Loading } from '../components/ui/Loading.jsx';
import { QueryResult } from '../components/ui/QueryResult.jsx';
import { Text } from '../components/ui/Text.jsx';
import { useLayout } from '../hooks/useLayout.js';
import { useListener } from '../hooks/useServices.js';
import { useStore } from '../hooks/useStore.js';
import { clockTime } from '../i18n/durations.js';
import { shownName } from '../i18n/index.js';
import { joinFacts } from '../i18n/joinFacts.js';
import { firstYear } from '../library/releases.js';

const BLANK_WIDTHS = ['18%', '72%', '54%', '63%', '100%'];

/** What only the server knows: the credits and the file's path. */
function Details({ query, isOnline, onLeave }) {
  const { t } = useTranslation('info');
  const isGone = query.error?.status === 404;
  if (isGone || (!isOnline && !query.data)) {
    return (
      <Text variant="caption" tone="secondary">
        {t(isGone ? 'notInLibrary' : 'offline')}
      </Text>
    );
  }
  const loading = (
    <Loading style={styles.blanks}>
      {BLANK_WIDTHS.map(width => (
        <Blank key={width} width={width} height={14} />
      ))}
    </Loading>
  );
  return (
    <QueryResult query={query} loading={loading}>
      {track => (
        <>
          <Credits track={track} onLeave={onLeave} />
          <FilePath path={track.path} />
        </>
      )}
    </QueryResult>
  );
}

/** All about one track. What the given copy of it knows shows at once, also offline. */
export function InfoSheet({ track: given, close }) {
  const { t } = useTranslation('info');
  const { library, reachability } = useListener();
  const { cramped } = useLayout();
  const isOnline = useStore(reachability.online);
  const details = useQuery({
    queryKey: ['library', 'server', 'tracks', given.id],
    queryFn: ({ signal }) =>
      library.source.named.server.one('tracks', given.id, signal),
    enabled: isOnline,
    meta: { changesWith: ['library', 'plays'] },
  });
  const track = details.data ?? given;
  const release = joinFacts(
    track.albumTitle,
    firstYear(track),
    track.trackNumber && t('trackNumber', { number: track.trackNumber }),
    clockTime(track.durationMs),
  );
  return (
    <>
      <SubjectTitle
        subject={{ track }}
        caption={`${shownName(track.artistName)}\n${release}`}
        lines={undefined}
      />
      <View style={styles.marks}>
        <Stars subject={{ track }} />
        <LikeButton worded={!cramped} track={track} />
      </View>
      <PlayFigures track={track} />
      <SoundPath track={track} />
      <Details query={details} isOnline={isOnline} onLeave={close} />
    </>
  );
}

const styles = StyleSheet.create({
  marks: {
    marginVertical: -4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 14,
    rowGap: 6,
  },
  blanks: { gap: 28, paddingBottom: 12 },
});
