import MoonStar from 'lucide-react-native/icons/moon-star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MOOD_AND_ACTIVITY } from '../../devices/companions/moodAndActivity.js';
import { useStore } from '../../hooks/useStore.js';
import { RowGroup } from '../ui/Card.jsx';
import { SwitchRow } from '../ui/SwitchRow.jsx';
import { SettingPills } from '../wave/SettingPills.jsx';

/** `preset` is the store of the wave's mood and activity during Android's Do Not Disturb. */
export function DoNotDisturbSetting({ preset }) {
  const { t } = useTranslation('companions');
  const { isOn } = useStore(preset);
  return (
    <RowGroup label={t('doNotDisturb.label')}>
      <SwitchRow
        icon={MoonStar}
        title={t('doNotDisturb.title')}
        caption={t('doNotDisturb.caption')}
        value={isOn}
        onChange={chosen => preset.merge({ isOn: chosen })}
      />
      {isOn && (
        <View style={styles.choices}>
          {MOOD_AND_ACTIVITY.map(name => (
            <SettingPills key={name} name={name} settings={preset} />
          ))}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  choices: { gap: 16, paddingTop: 6, paddingBottom: 12 },
});
