import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCredit } from '../../../components/party/useParty.js';
import { Waveform } from '../../../components/player/Waveform.jsx';
import { Cover } from '../../../components/ui/Cover.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import { positionAt } from '../../../devices/party/partyPosition.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useNow } from '../../../hooks/useNow.js';
import { useOnline } from '../../../hooks/useServices.js';
import { clockTime } from '../../../i18n/durations.js';
import { joinFacts } from '../../../i18n/joinFacts.js';

const TICK_MS = 500;
const LINE_HEIGHT = 36;

/** Only shown: nobody at a party can seek. */
function Position({ party }) {
  const { t } = useTranslation('player');
  const { track, levels } = party.playing;
  const positionMs = positionAt(party, useNow(TICK_MS));
  const elapsedMs = positionMs - (positionMs % 1000);
  const [position, length] = [elapsedMs, track.durationMs].map(clockTime);
  return (
    <View
      accessible
      role="img"
      aria-label={t('positionOf', { position, length })}
    >
      <Waveform
        track={track}
        levels={levels}
        positionMs={positionMs}
        height={LINE_HEIGHT}
      />
      <View style={styles.times}>
        {[position, `−${clockTime(track.durationMs - elapsedMs)}`].map(time => (
          <Text key={time} variant="time" tone="secondary">
            {time}
          </Text>
        ))}
      </View>
    </View>
  );
}

function useCoverSize() {
  const { wide, cramped } = useLayout();
  const onPhone = cramped ? 112 : 128;
  return wide ? 168 : onPhone;
}

/** What the host's screen does. It keeps its height in every state, so that the rows below stay put. */
export function PlayingNow({ party }) {
  const { t } = useTranslation('party');
  const credit = useCredit();
  const size = useCoverSize();
  const { playing, hostState, hostDeviceName: name } = party;
  const known = !playing && hostState === 'paused' ? 'ready' : hostState;
  const state = useOnline() ? known : 'unknown';
  const track = playing?.track;
  const hasPosition = playing && ['playing', 'paused'].includes(state);
  return (
    <View style={styles.playing}>
      <Cover
        artworkUrl={track?.artworkUrl}
        name={track?.albumTitle ?? '♪'}
        size={size}
        style={state === 'playing' ? styles.lifted : styles.faded}
      />
      <View style={styles.words}>
        <Text
          role="status"
          variant="label"
          tone="secondary"
          lines={hasPosition ? 1 : 3}
        >
          {t(`state.${state}`, { name })}
        </Text>
        <Text variant="section" lines={1}>
          {track ? track.title : t('nothingYet')}
        </Text>
        {playing && (
          <Text variant="caption" tone="secondary" lines={1}>
            {joinFacts(track.artistName, credit(playing))}
          </Text>
        )}
        {hasPosition && <Position party={party} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  playing: {
    minHeight: 128,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
  },
  lifted: { boxShadow: '0 10px 28px #00000040' },
  faded: { opacity: 0.55 },
  words: { flex: 1, gap: 2 },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
