import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinFacts } from '../../i18n/joinFacts.js';
import { SwitchRow } from '../ui/SwitchRow.jsx';
import { Text } from '../ui/Text.jsx';

/** Which of the server's music folders someone has. It calls `onSwitch(folderId, isOn)`. */
export function FolderSwitches({ folders, chosenIds, onSwitch }) {
  const { t } = useTranslation('members');
  return (
    folders.length > 0 && (
      <View role="group" aria-label={t('folders')}>
        <Text variant="label" tone="secondary">
          {t('folders')}
        </Text>
        {folders.map(({ id, name, path, trackCount }) => (
          <SwitchRow
            key={id}
            title={name}
            caption={joinFacts(
              t('library:count.tracks', { count: trackCount }),
              path,
            )}
            lines={1}
            value={chosenIds.includes(id)}
            onChange={isOn => onSwitch(id, isOn)}
          />
        ))}
      </View>
    )
  );
}
