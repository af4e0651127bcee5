import uniqBy from 'lodash/uniqBy.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDownloadActions } from '../components/downloads/useDownloadActions.js';
import { describeSubject } from '../components/library/facts.js';
import {
  useGoToActions,
  useLikeActions,
  usePlayActions,
} from '../components/library/libraryActions.js';
import { usePartyActions } from '../components/party/useParty.js';
import { usePlaylistActions } from '../components/playlists/usePlaylists.js';
import { Cover } from '../components/ui/Cover.jsx';
import { Row } from '../components/ui/Row.jsx';
import { SheetTitle } from '../components/ui/SheetTitle.jsx';
import { useWaveActions } from '../components/wave/useWaveActions.js';

/**
 * What can be done with a `track`, an `album` or an `artist`. An action is `{ key, icon,
 * title, onPress }`; `extraActions` come first, and replace any with the same key.
 */
export function ActionSheet({ extraActions = [], close, ...subject }) {
  const { t } = useTranslation();
  const { title, caption, cover } = describeSubject(t, subject);
  const actions = [
    ...extraActions,
    ...usePartyActions(subject),
    ...usePlayActions(subject),
    ...usePlaylistActions(subject),
    ...useLikeActions(subject),
    ...useDownloadActions(subject),
    ...useGoToActions(subject),
    ...useWaveActions(subject),
  ];
  return (
    <>
      <View style={styles.subject}>
        <Cover {...cover} size={56} />
        <View style={styles.words}>
          <SheetTitle title={title} caption={caption} lines={3} />
        </View>
      </View>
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

const styles = StyleSheet.create({
  subject: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  words: { flex: 1 },
});
