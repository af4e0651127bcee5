import uniqBy from 'lodash/uniqBy.js';
import { useDownloadActions } from '../downloads/useDownloadActions.js';
import { usePartyActions } from '../party/useParty.js';
import { usePlaylistActions } from '../playlists/usePlaylists.js';
import { useMoodCorrection } from '../wave/useMoodCorrection.js';
import { useWaveActions } from '../wave/useWaveActions.js';
import {
  useGoToActions,
  useMarkActions,
  usePlayActions,
} from './libraryActions.js';

/**
 * All that can be done with a subject, in groups, for its menu and for the selection's bar. An action is
 * `{ key, icon, title, onPress }`. `extraActions` come first, and replace any with the same key.
 * `onAct` hears that one is carried out, which for "Add to playlist" is once the playlist is chosen.
 */
export function useActions(subject, extraActions = [], onAct) {
  const playlistActions = usePlaylistActions(subject, onAct);
  const reporting = act => given => {
    onAct?.();
    act?.(given);
  };
  function reported(action) {
    const handler = action.onRate ? 'onRate' : 'onPress';
    return playlistActions.includes(action)
      ? action
      : { ...action, [handler]: reporting(action[handler]) };
  }
  const groups = [
    [
      ...extraActions,
      ...usePartyActions(subject),
      ...usePlayActions(subject),
      ...playlistActions,
    ],
    [...useMarkActions(subject), ...useDownloadActions(subject)],
    useGoToActions(subject),
    [...useWaveActions(subject), useMoodCorrection(subject.track)],
  ];
  const offered = uniqBy(groups.flat().filter(Boolean), 'key');
  return groups
    .map(group =>
      group.filter(action => offered.includes(action)).map(reported),
    )
    .filter(group => group.length > 0);
}
