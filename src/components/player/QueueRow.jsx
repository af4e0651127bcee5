import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlayer } from '../../hooks/usePlayer.js';
import { clockTime } from '../../i18n/durations.js';
import { Cover } from '../ui/Cover.jsx';
import { Icon } from '../ui/Icon.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { Row } from '../ui/Row.jsx';
import { Text } from '../ui/Text.jsx';
import { useQueueItemMenu } from './useQueueItemMenu.js';

const TONES = { past: 'tertiary', current: 'accent', upcoming: 'text' };

/** One item of the queue. `place` is one of TONES. */
export const QueueRow = memo(function QueueRow({
  item,
  place = 'upcoming',
  withLength,
  style,
}) {
  const { t } = useTranslation('library');
  const player = usePlayer();
  const openMenu = useQueueItemMenu(item);
  const { track } = item;
  const isCurrent = place === 'current';
  const length = withLength && (
    <Text variant="time" tone="secondary">
      {clockTime(track.durationMs)}
    </Text>
  );
  return (
    <Row
      title={track.title}
      caption={track.artistName}
      lines={1}
      tone={TONES[place]}
      aria-current={isCurrent}
      leading={
        <Cover
          artworkUrl={track.artworkUrl}
          name={track.albumTitle}
          size={44}
          style={place === 'past' && styles.past}
        />
      }
      trailing={
        isCurrent ? <Icon glyph={AudioLines} size={19} tone="accent" /> : length
      }
      action={
        <IconButton
          icon={Ellipsis}
          iconSize={19}
          tone="secondary"
          label={t('actionsFor', { title: track.title })}
          onPress={openMenu}
        />
      }
      onPress={() => (isCurrent ? player.toggle() : player.jumpTo(item.id))}
      style={style}
    />
  );
});

const styles = StyleSheet.create({ past: { opacity: 0.55 } });
