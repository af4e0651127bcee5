import ListMusic from 'lucide-react-native/icons/list-music';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useHasLyrics } from '../../../components/player/useLyrics.js';
import { Icon } from '../../../components/ui/Icon.jsx';
import { TappableOver } from '../../../components/ui/TappableOver.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import { toggleState } from '../../../components/ui/toggleState.js';
import { usePlayerState } from '../../../hooks/usePlayer.js';
import { upcoming } from '../../../playback/queue.js';
import { RADIUS, TOUCH_SIZE } from '../../../theme/metrics.js';
import { withAlpha } from '../../../theme/palettes.js';
import { themedStyles } from '../../../theme/theme.js';
import { CarryOnSwitch } from '../CarryOnSwitch.jsx';
import { QueueList } from '../QueueList.jsx';
import { QueueSummary, SaveQueueButton } from '../QueueSummary.jsx';
import { TrackLyrics } from '../TrackLyrics.jsx';

function Queue() {
  // A new queue opens at its playing track.
  const queueId = usePlayerState(state => state.queueId);
  return (
    <>
      <QueueSummary untitled>
        <SaveQueueButton />
      </QueueSummary>
      <QueueList key={queueId} isBeside />
      <CarryOnSwitch />
    </>
  );
}

/** The lyrics or the queue. Until the listener chooses one, or uses the queue, it shows lyrics whenever there are any. */
export function SidePanel({ track, scaled, style }) {
  const styles = useStyles();
  const { t } = useTranslation('player');
  const [chosen, setChosen] = useState(null);
  const fitting = useHasLyrics(track) ? 'lyrics' : 'queue';
  const shown = chosen ?? fitting;
  const count = usePlayerState(state => upcoming(state.queue).length);
  const keepQueue = () => setChosen('queue');

  function choice(name, icon, title) {
    const isShown = name === shown;
    const tone = isShown ? 'accent' : 'text';
    return (
      <TappableOver
        label={t(`${name}.title`)}
        onPress={() => setChosen(name)}
        style={[styles.choice, isShown && styles.shown]}
        {...toggleState(isShown)}
      >
        <Icon glyph={icon} size={17} tone={tone} />
        <Text variant="row" tone={tone} lines={1} style={styles.words}>
          {title}
        </Text>
      </TappableOver>
    );
  }
  return (
    <View style={[styles.panel, shown === 'queue' && styles.opaque, style]}>
      <View style={styles.choices}>
        {choice('lyrics', MicVocal, t('lyrics.title'))}
        {choice('queue', ListMusic, t('queue.upcoming', { count }))}
      </View>
      {shown === 'lyrics' ? (
        <View style={[styles.fill, styles.lyrics]}>
          <TrackLyrics
            key={track.id}
            track={track}
            scale={scaled(86, 76) / 100}
          />
        </View>
      ) : (
        <View onFocus={keepQueue} onTouchStart={keepQueue} style={styles.fill}>
          <Queue />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  panel: {
    overflow: 'hidden',
    borderRadius: RADIUS.bar,
    borderWidth: 1,
    borderColor: colors.hairline,
    // Part of the way from the tint to the background, where all text can be read.
    backgroundColor: withAlpha(colors.background, 0.4),
  },
  // As the queue's rows, which hide what a swipe uncovers.
  opaque: { backgroundColor: colors.background },
  lyrics: Platform.select({
    web: {
      maskImage:
        'linear-gradient(transparent, black 4%, black 88%, transparent)',
    },
    default: {},
  }),
  choices: {
    margin: 14,
    marginBottom: 6,
    padding: 2,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: RADIUS.pill,
  },
  shown: { backgroundColor: colors.tinted },
  words: { flexShrink: 1 },
  fill: { flex: 1 },
}));
