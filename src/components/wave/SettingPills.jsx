import { useTranslation } from 'react-i18next';
import { WAVE_SETTING_VALUES } from '../../../protocol/wave.js';
import { useStore } from '../../hooks/useStore.js';
import { settingKey } from '../../wave/waveLabels.js';
import { PillGroup } from '../ui/PillGroup.jsx';

/** Chooses the mood, activity or character that the store `settings` holds. */
export function SettingPills({ name, settings }) {
  const { t } = useTranslation('wave');
  return (
    <PillGroup
      label={t(`settings.${name}`)}
      options={WAVE_SETTING_VALUES[name].map(value => ({
        value,
        title: t(settingKey(name, value)),
      }))}
      value={useStore(settings)[name]}
      onChange={value => settings.merge({ [name]: value })}
    />
  );
}
