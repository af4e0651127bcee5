import uniqBy from 'lodash/uniqBy.js';
import { View } from 'react-native';
import { useDownloadActions } from '../components/downloads/useDownloadActions.js';
import {
  useGoToActions,
  useMarkActions,
  usePlayActions,
} from '../components/library/libraryActions.js';
import { SubjectTitle } from '../components/library/SubjectTitle.jsx';
import { usePartyActions } from '../components/party/useParty.js';
import { usePlaylistActions } from '../components/playlists/usePlaylists.js';
import { Row } from '../components/ui/Row.jsx';
import { useWaveActions } from '../components/wave/useWaveActions.js';

/**
 * What can be done with a `track`, an `album` or an `artist`. An action is `{ key, icon,
 * title, onPress }`; `extraActions` come first, and replace any with the same key.
 */
export function ActionSheet({ extraActions = [], close, ...subject }) {
  const actions = [
    ...extraActions,
    ...usePartyActions(subject),
    ...usePlayActions(subject),
    ...usePlaylistActions(subject),
    ...useMarkActions(subject),
    ...useDownloadActions(subject),
    ...useGoToActions(subject),
    ...useWaveActions(subject),
  ];
  return (
    <>
      <SubjectTitle subject={subject} />
      <View>
        {uniqBy(actions.filter(Boolean), 'key').map(
          ({ key, onPress, ...row }) => (
            <Row
              key={key}
              {...row}
              onPress={event => {
                close();
                onPress?.(event);
              }}
            />
          ),
        )}
      </View>
    </>
  );
}
