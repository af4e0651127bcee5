import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usesMarks } from '../../../protocol/rules/fields.js';
import { DownloadButton } from '../../components/downloads/DownloadButton.jsx';
import { DetailHeader } from '../../components/library/DetailHeader.jsx';
import { PlayButtons } from '../../components/library/PlayButtons.jsx';
import { PlaylistCover } from '../../components/playlists/PlaylistCover.jsx';
import {
  trackCounts,
  useSharingLabel,
} from '../../components/playlists/PlaylistRow.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { IconButton } from '../../components/ui/IconButton.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { useListener } from '../../hooks/useServices.js';
import { roughLength } from '../../i18n/durations.js';
import { joinFacts } from '../../i18n/joinFacts.js';

export function PlaylistHeader({ playlist, onPlay }) {
  const { t } = useTranslation('playlists');
  const { user } = useListener();
  const { name, trackCount, durationMs, rules, shared, ownerId } = playlist;
  const [available, unavailable] = trackCounts(t, playlist);
  const facts = joinFacts(
    available,
    trackCount > 0 && roughLength(t, durationMs),
    unavailable,
  );
  return (
    <DetailHeader
      Picture={PlaylistCover}
      cover={{ playlist }}
      label={t(rules ? 'smart' : 'kind')}
      title={name}
    >
      <Text variant="caption" tone="secondary">
        {joinFacts(useSharingLabel(playlist), facts)}
      </Text>
      {shared && rules && usesMarks(rules) && (
        <Text variant="caption" tone="secondary">
          {t(ownerId === user.id ? 'byYourMarks' : 'byTheirMarks', {
            name: playlist.ownerName,
          })}
        </Text>
      )}
      {trackCount > 0 && (
        <PlayButtons
          playTitle={t('play')}
          shuffleLabel={t('shuffle')}
          onPlay={onPlay}
        >
          <DownloadButton subject={{ playlist }} />
        </PlayButtons>
      )}
    </DetailHeader>
  );
}

/** Export, and then Edit for its owner or Copy for anyone else. */
export function PlaylistTools({ playlist, isOwn }) {
  const { t } = useTranslation('playlists');
  const navigation = useNavigation();
  const { playlists, toasts } = useListener();
  const copy = useMutation({
    mutationFn: () => playlists.copy(playlist),
    onError: toasts.showFailure,
    onSuccess({ id }) {
      toasts.show({ text: 'playlists:copied' });
      navigation.push('Playlist', { id });
    },
  });
  const main = isOwn
    ? {
        icon: Pencil,
        title: t('edit'),
        onPress: () =>
          navigation.navigate(
            playlist.rules ? 'SmartPlaylist' : 'EditPlaylist',
            { id: playlist.id },
          ),
      }
    : {
        icon: Copy,
        title: t('copy'),
        busy: copy.isPending,
        onPress: () => copy.mutate(),
      };
  return (
    <>
      <IconButton
        icon={Share}
        iconSize={19}
        label={t('export')}
        onPress={() => playlists.saveAsFile(playlist).catch(toasts.showFailure)}
      />
      <Button compact kind="quiet" style={styles.main} {...main} />
    </>
  );
}

const styles = StyleSheet.create({ main: { marginRight: 14 } });
