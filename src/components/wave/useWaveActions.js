import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { useLayout } from '../../hooks/useLayout.js';
import { useOpenScreen } from '../../hooks/useOpenScreen.js';
import { useOnline, useListener } from '../../hooks/useServices.js';

/** The thing itself first; a track also leads to its album, artist and genres. */
function subjectsOf({ track, album, artist }) {
  if (track) {
    return [
      { kind: 'track', id: track.id, name: track.title },
      { kind: 'album', id: track.albumId, name: track.albumTitle },
      { kind: 'artist', id: track.artistId, name: track.artistName },
      ...track.genres.map(name => ({ kind: 'genre', id: name, name })),
    ];
  }
  if (album) {
    return [{ kind: 'album', id: album.id, name: album.title }];
  }
  return artist ? [{ kind: 'artist', id: artist.id, name: artist.name }] : [];
}

/** Menu entries `{ key, icon, title, onPress }` for `{ track }`, `{ album }`, `{ artist }` or `{ playlist }`. */
export function useWaveActions(about) {
  const { t } = useTranslation('wave');
  const { wave, sheets, session } = useListener();
  const startWave = useStartWave();
  const startWith = useStartWaveWith();
  const online = useOnline();
  const subjects = subjectsOf(about);
  const [subject] = subjects;

  const askWhatToKeepOut = () =>
    sheets.open('choice', {
      title: t('keepOut'),
      caption: t('keptOut.hint'),
      options: subjects.map(({ kind, name }, value) => ({
        value,
        title: name,
        caption: t(`kinds.${kind}`),
      })),
      onChoose: place => wave.keepOut(subjects[place]),
    });

  const start = {
    key: 'startWave',
    icon: AudioWaveform,
    title: t('startFrom'),
    onPress: () => startWave(subject),
  };
  const keepOut = {
    key: 'keepOut',
    icon: Ban,
    title: t('keepOut'),
    onPress:
      subjects.length > 1 ? askWhatToKeepOut : () => wave.keepOut(subject),
  };
  if (about.playlist) {
    const { id, name } = about.playlist;
    const rules = { all: [{ inPlaylist: { id } }] };
    return [{ ...start, onPress: () => startWith({ rules, rulesName: name }) }];
  }
  const offered = [online && start, !session.get().sharedScreen && keepOut];
  return subject ? offered.filter(Boolean) : [];
}

/** Shows the wave that `start` begins, unless the player bar already does. */
function useStartAndShow(start) {
  const { wave } = useListener();
  const open = useOpenScreen();
  const { wide } = useLayout();
  return async given => {
    const began = await start(wave, given);
    if (began && !wide) {
      open('NowPlaying');
    }
  };
}

/** Starts the wave, from a seed if given one. */
export const useStartWave = () =>
  useStartAndShow((wave, seed) => (seed ? wave.startFrom(seed) : wave.start()));

/** Starts a wave with settings of its own. */
export const useStartWaveWith = () =>
  useStartAndShow((wave, settings) => wave.startWith(settings));
