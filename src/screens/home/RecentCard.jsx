import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { daysIn } from '../../../protocol/calendar.js';
import { useRemoteDevice } from '../../components/devices/useRemoteDevice.js';
import { Icon } from '../../components/ui/Icon.jsx';
import { Mosaic } from '../../components/ui/Mosaic.jsx';
import { ProgressBar } from '../../components/ui/Progress.jsx';
import { Tappable } from '../../components/ui/Tappable.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { useNow } from '../../hooks/useNow.js';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { useListener } from '../../hooks/useServices.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { localDay } from '../../listening/periods.js';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';

function nameOfQueue(t, at, nowMs) {
  const days = daysIn({ from: localDay(at), to: localDay(nowMs) });
  if (days <= 1) {
    return t('recents.queueOfToday');
  }
  return t(days <= 7 ? 'recents.queueOfWeekday' : 'recents.queueOfDate', {
    time: new Date(at),
  });
}

function describePlace(t, { kind, shuffle, index, total, leftIn, deviceName }) {
  return joinFacts(
    shuffle
      ? t('recents.shuffled')
      : total > 1 && t('recents.place', { number: index + 1, total }),
    kind === 'queue' && deviceName
      ? t('recents.from', { device: deviceName })
      : leftIn.title,
  );
}

/** Through the list or, where its order says nothing of that, through the track. */
function progressOf({ shuffle, index, total, positionMs, leftIn }) {
  const ofTrack = Math.min(1, positionMs / leftIn.durationMs) || 0;
  return shuffle || !total ? ofTrack : (index + ofTrack) / total;
}

/** A press takes up an album, a playlist or a queue where it was left. While that plays, it pauses. */
export function RecentCard({ recent, width }) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { recentQueues, player, sheets } = useListener();
  const { kind, id } = recent;
  const nowMs = useNow();
  const isLoaded = usePlayerState(
    ({ context }) => context?.kind === kind && context.id === id,
  );
  const isPlaying = usePlayerState(state => isLoaded && state.wantsSound);
  // What rests in the player may have been played further on another device.
  const wasLeftThere = useRemoteDevice()?.name === recent.deviceName;
  const isResting = usePlayerState(
    ({ current }) =>
      isLoaded &&
      (!recent.deviceName || wasLeftThere) &&
      current?.track.id === recent.trackId,
  );
  const name = recent.name ?? nameOfQueue(t, recent.at, nowMs);
  const place = describePlace(t, recent);

  return (
    <Tappable
      feedback="shrink"
      label={t(isPlaying ? 'recents.pause' : 'recents.resume', { name, place })}
      onPress={() =>
        isPlaying || isResting ? player.toggle() : recentQueues.resume(recent)
      }
      onLongPress={() => sheets.open('recent', { recent, name })}
      style={[styles.card, isPlaying && styles.playing, { width }]}
    >
      <Mosaic artworkUrls={recent.artworkUrls} name={name} size={62} />
      <View aria-hidden style={styles.words}>
        <View style={styles.head}>
          <Text variant="row" lines={1} style={styles.name}>
            {name}
          </Text>
          {isPlaying && <Icon glyph={Pause} size={14} tone="accent" filled />}
        </View>
        <Text variant="caption" tone="secondary" lines={1} style={styles.place}>
          {place}
        </Text>
        <ProgressBar label={place} value={progressOf(recent)} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    padding: 8,
    paddingRight: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  playing: { backgroundColor: colors.tinted },
  words: { flex: 1 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
  place: { marginBottom: 7 },
}));
