import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DownloadedMark } from '../../components/downloads/DownloadedMark.jsx';
import {
  describeCounts,
  nameOf,
} from '../../components/downloads/downloadLabels.js';
import { useRemoveDownload } from '../../components/downloads/useDownloadActions.js';
import { SubjectRow } from '../../components/library/SubjectRow.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { Cover } from '../../components/ui/Cover.jsx';
import { Row, RowButton } from '../../components/ui/Row.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { subjectOf } from '../../downloads/subjects.js';
import {
  useDownloadState,
  useDownloads,
} from '../../components/downloads/useDownloads.js';
import { useLink } from '../../hooks/useLink.js';
import { useListener } from '../../hooks/useServices.js';
import { fileSize } from '../../i18n/fileSize.js';
import { joinFacts } from '../../i18n/joinFacts.js';

const SCREENS = {
  album: 'Album',
  artist: 'Artist',
  playlist: 'Playlist',
  liked: 'Liked',
};
export const KINDS_WITH_A_PAGE = Object.keys(SCREENS);

export function RemoveButton({ subject, label }) {
  const removeDownload = useRemoveDownload();
  return (
    <RowButton
      icon={Trash}
      label={label}
      onPress={() => removeDownload(subject)}
    />
  );
}

/** A downloaded album, artist, playlist or Liked, which leads to its page. */
export function CollectionRow({ collection }) {
  const { t } = useTranslation('downloads');
  const { kind, id, artistName, artworkUrl } = collection;
  const link = useLink(SCREENS[kind], id ? { id } : undefined);
  const subject = subjectOf(collection);
  const counts = useDownloads().countsOf(subject);
  const name = nameOf(t, collection);
  return (
    counts && (
      <Row
        lines={1}
        title={name}
        caption={joinFacts(
          artistName ?? (id && t(`kinds.${kind}`)),
          describeCounts(t, counts),
          counts.done === counts.total && fileSize(t, counts.bytes),
        )}
        leading={
          <Cover
            artworkUrl={artworkUrl}
            name={name}
            size={48}
            round={kind === 'artist'}
          />
        }
        action={
          <RemoveButton subject={subject} label={t('removal.of', { name })} />
        }
        {...link}
      />
    )
  );
}

/** One track's download: its size or state, and why it failed. */
export const EntryRow = memo(function EntryRow({ entry, index, onPlay }) {
  const { t } = useTranslation('downloads');
  const { downloads } = useListener();
  const { track, bytes, reason, retryAtMs } = entry;
  const isRunning = useDownloadState(track.id) === 'downloading';
  const subject = { track };
  const remove = (
    <RemoveButton
      subject={subject}
      label={t('removal.of', { name: track.title })}
    />
  );

  if (entry.state === 'failed' && !isRunning) {
    const why = joinFacts(
      t(`reasons.${reason}`),
      retryAtMs && t('retryingSoon'),
    );
    return (
      <SubjectRow
        subject={subject}
        index={index}
        lines={4}
        caption={
          <Text variant="caption" tone="danger">
            {why}
          </Text>
        }
        action={
          <>
            <Button
              compact
              kind="link"
              title={t('retry')}
              label={t('retryTrack', { title: track.title })}
              onPress={() => downloads.retry(subject)}
              style={styles.retry}
            />
            {remove}
          </>
        }
      />
    );
  }
  return (
    <SubjectRow
      subject={subject}
      index={index}
      onPress={() => onPlay(track)}
      action={remove}
      trailing={
        isRunning ? (
          <DownloadedMark trackId={track.id} size={20} />
        ) : (
          <Text variant="time" tone="secondary">
            {bytes ? fileSize(t, bytes) : t('states.queued')}
          </Text>
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  retry: { paddingHorizontal: 8 },
});
