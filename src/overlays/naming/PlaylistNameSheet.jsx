import {
  PLAYLIST_NAME_MAX,
  playlistNameProblem,
} from '../../../protocol/playlists.js';
import { useRule } from '../../hooks/useRule.js';
import { NameSheet } from './NameSheet.jsx';

export function PlaylistNameSheet(sheet) {
  const rules = useRule(playlistNameProblem, { max: PLAYLIST_NAME_MAX });
  return <NameSheet rules={rules} {...sheet} />;
}
