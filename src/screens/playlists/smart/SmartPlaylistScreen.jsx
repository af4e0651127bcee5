import attempt from 'lodash/attempt.js';
import isError from 'lodash/isError.js';
import { useState } from 'react';
import { readRules } from '../../../../protocol/rules/readRules.js';
import { usePlaylist } from '../../../components/playlists/usePlaylists.js';
import { useListener } from '../../../hooks/useServices.js';
import PlaylistScreen from '../PlaylistScreen.jsx';
import { Editor } from './Editor.jsx';

function ExistingPlaylist({ route }) {
  const { user } = useListener();
  const { data } = usePlaylist(route.params.id);
  // Kept, so that losing the server for a moment loses nothing typed.
  const [playlist, setPlaylist] = useState(null);
  if (data !== playlist && data?.rules && data.ownerId === user.id) {
    setPlaylist(data);
  }
  return playlist?.id === route.params.id ? (
    <Editor key={playlist.id} playlist={playlist} />
  ) : (
    <PlaylistScreen route={route} />
  );
}

/** Takes the `id` of a smart playlist, or for a new one perhaps a `name` and `rules` as JSON text. */
export default function SmartPlaylistScreen({ route }) {
  const { id, name, rules: text } = route.params ?? {};
  if (id) {
    return <ExistingPlaylist route={route} />;
  }
  const rules = attempt(() => readRules(JSON.parse(text)));
  return (
    <Editor
      key={text}
      start={{ name, rules: isError(rules) ? undefined : rules }}
    />
  );
}
