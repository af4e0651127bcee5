import ListMusic from 'lucide-react-native/icons/list-music';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Cover } from '../../../components/ui/Cover.jsx';
import { FrostedPanel } from '../../../components/ui/FrostedPanel.jsx';
import { Icon } from '../../../components/ui/Icon.jsx';
import { TappableOver } from '../../../components/ui/TappableOver.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import { useOpenScreen } from '../../../hooks/useOpenScreen.js';
import { BAR, RADIUS } from '../../../theme/metrics.js';
import { useUpNext } from './useUpNext.js';

/** Shows what follows, and opens the queue. */
export function NextPill() {
  const { t } = useTranslation('player');
  const open = useOpenScreen();
  const { track, title } = useUpNext();
  return (
    <TappableOver
      label={t('queue.title')}
      onPress={() => open('Queue')}
      style={styles.press}
    >
      <FrostedPanel style={styles.pill}>
        {track && (
          <>
            <Cover
              round
              artworkUrl={track.artworkUrl}
              name={track.albumTitle}
              size={36}
              style={styles.cover}
            />
            <Text variant="label" tone="secondary">
              {t('upNext')}
            </Text>
          </>
        )}
        <Text
          variant="row"
          tone={track ? 'text' : 'secondary'}
          lines={1}
          style={styles.title}
        >
          {title}
        </Text>
        <Icon glyph={ListMusic} size={20} />
      </FrostedPanel>
    </TappableOver>
  );
}

const styles = StyleSheet.create({
  press: { borderRadius: RADIUS.bar },
  pill: {
    minHeight: BAR.height,
    paddingHorizontal: 18,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  cover: { marginLeft: -11 },
  title: { flex: 1 },
});
