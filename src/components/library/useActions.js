import uniqBy from 'lodash/uniqBy.js';
import { useDownloadActions } from '../downloads/useDownloadActions.js';
import { usePartyActions } from '../party/useParty.js';
import { usePlaylistActions } from '../playlists/usePlaylists.js';
import { useWaveActions } from '../wave/useWaveActions.js';
import {
  useGoToActions,
  useMarkActions,
  usePlayActions,
} from './libraryActions.js';

/**
 * All that can be done with a subject, in groups, for its menu and for the selection's bar. An action is
 * `{ key, icon, title, onPress }`. `extraActions` come first, and replace any with the same key.
 */
export function useActions(subject, extraActions = []) {
  const groups = [
    [
      ...extraActions,
      ...usePartyActions(subject),
      ...usePlayActions(subject),
      ...usePlaylistActions(subject),
    ],
    [...useMarkActions(subject), ...useDownloadActions(subject)],
    useGoToActions(subject),
    useWaveActions(subject),
  ];
  const offered = uniqBy(groups.flat().filter(Boolean), 'key');
  return groups
    .map(group => group.filter(action => offered.includes(action)))
    .filter(group => group.length > 0);
}
