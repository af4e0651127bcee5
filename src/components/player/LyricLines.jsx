import AudioLines from 'lucide-react-native/icons/audio-lines';
import { memo, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCurrentTrack, usePosition } from '../../hooks/usePlayer.js';
import { useServices } from '../../hooks/useServices.js';
import { useSize } from '../../hooks/useSize.js';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { GUTTER, RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { FONTS } from '../../theme/typography.js';
import { Icon } from '../ui/Icon.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { Text } from '../ui/Text.jsx';

const FONT_SIZE = { sung: 31, other: 24 };
const BLEED = 10;
/** The sung line rests this far down the view. */
const SUNG_LINE_SHARE = 0.4;
/** Someone who scrolls ahead to read is left there this long. */
const READING_MS = 4000;
const TOP = { y: 0, height: 0 };

const serif = fontSize => ({
  fontFamily: FONTS.serif,
  fontSize,
  lineHeight: Math.round(fontSize * 1.22),
  // A right-to-left line starts at the right.
  textAlign: 'auto',
  writingDirection: 'auto',
});

const TimedLine = memo(function TimedLine({
  line,
  isSung,
  scale,
  onSeek,
  onSungLayout,
}) {
  const { t } = useTranslation('player');
  const size = FONT_SIZE[isSung ? 'sung' : 'other'] * scale;
  const tone = isSung ? 'text' : 'secondary';
  const Body = onSeek ? Tappable : View;
  return (
    <Body
      label={line.text || t('lyrics.break')}
      aria-current={isSung}
      onPress={() => onSeek(line.timeMs)}
      // A line grows when its turn comes, so it is measured afresh just then.
      onLayout={({ nativeEvent }) => isSung && onSungLayout(nativeEvent.layout)}
      style={styles.line}
    >
      {line.text ? (
        <Text tone={tone} style={serif(size)}>
          {line.text}
        </Text>
      ) : (
        <Icon
          glyph={AudioLines}
          size={size}
          tone={isSung ? 'accent' : 'secondary'}
        />
      )}
    </Body>
  );
});

function TimedLines({ lines, scale, onSeek }) {
  const { clock } = useServices().platform;
  const scroller = useRef(null);
  const readingUntil = useRef(0);
  const isReduced = useReducedMotion();
  const [{ height }, onLayout] = useSize();
  const { durationMs } = useCurrentTrack();
  // Lines with one stamp, such as a verse and its translation, are sung together.
  const sungMs = usePosition(
    ({ positionMs }) =>
      lines.findLast(line => line.timeMs <= Math.ceil(positionMs))?.timeMs,
  );

  const follow = useCallback(
    line => {
      if (clock.now() >= readingUntil.current) {
        const y = Math.max(
          0,
          line.y + line.height / 2 - height * SUNG_LINE_SHARE,
        );
        scroller.current?.scrollTo({ y, animated: !isReduced });
      }
    },
    [clock, height, isReduced],
  );
  useEffect(() => {
    if (sungMs === undefined) {
      follow(TOP);
    }
  }, [sungMs, follow]);
  const seek = useCallback(
    timeMs => {
      readingUntil.current = 0;
      onSeek(timeMs);
    },
    [onSeek],
  );
  function letRead() {
    readingUntil.current = clock.now() + READING_MS;
  }

  return (
    <ScrollView
      ref={scroller}
      onLayout={onLayout}
      onScrollBeginDrag={letRead}
      onTouchMove={letRead}
      onWheel={letRead}
      // Where no line takes the focus, keys need the list itself to take it.
      {...(!onSeek && { tabIndex: 0, onKeyDown: letRead })}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom: height / 2 }]}
    >
      {height > 0 &&
        lines.map((line, index) => (
          <TimedLine
            key={index}
            line={line}
            isSung={line.timeMs === sungMs}
            scale={scale}
            onSeek={onSeek && line.timeMs < durationMs && seek}
            onSungLayout={follow}
          />
        ))}
    </ScrollView>
  );
}

function UntimedLines({ lines, scale }) {
  const { t } = useTranslation('player');
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.content, styles.untimed]}
    >
      {lines.map((line, index) => (
        <Text key={index} selectable style={serif(FONT_SIZE.other * scale)}>
          {line.text}
        </Text>
      ))}
      <Text variant="caption" tone="secondary">
        {t('lyrics.untimed')}
      </Text>
    </ScrollView>
  );
}

/** The playing track's lyrics, `scale` times the phone's size. With `onSeek`, timed lines can be pressed. */
export function LyricLines({ lines, scale = 1, onSeek }) {
  const Lines = lines.every(line => line.timeMs !== null)
    ? TimedLines
    : UntimedLines;
  return <Lines lines={lines} scale={scale} onSeek={onSeek} />;
}

const styles = StyleSheet.create({
  content: { paddingTop: 28, paddingHorizontal: GUTTER - BLEED },
  untimed: { paddingHorizontal: GUTTER, paddingBottom: 28, gap: 16 },
  line: {
    minHeight: TOUCH_SIZE,
    padding: BLEED,
    paddingVertical: 11,
    borderRadius: RADIUS.input,
  },
});
