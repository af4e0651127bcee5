import {
  PLAYLIST_NAME_MAX,
  playlistNameProblem,
} from '../../../protocol/playlists.js';
import { useRule } from '../../hooks/useRule.js';
import { useNameField } from '../naming/useNameField.jsx';

export function useWaveName(name, onName) {
  const rules = useRule(playlistNameProblem, { max: PLAYLIST_NAME_MAX });
  return useNameField({ name, rules, onName });
}
