import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { WAVE_SETTING_VALUES } from '../../protocol/wave.js';
import { Button } from '../components/ui/Button.jsx';
import { SheetTitle } from '../components/ui/SheetTitle.jsx';
import { SettingPills } from '../components/wave/SettingPills.jsx';
import { useStartWave } from '../components/wave/useWaveActions.js';
import { useOnline, useListener } from '../hooks/useServices.js';
import { useStore } from '../hooks/useStore.js';
import { joinFacts } from '../i18n/joinFacts.js';
import { fitQuery } from '../wave/waveApi.js';

function useFitLabel(settings) {
  const { t } = useTranslation('wave');
  const { api } = useListener();
  const online = useOnline();
  const { data, isError } = useQuery({
    ...fitQuery(api, settings),
    enabled: online,
    placeholderData: keepPreviousData,
  });
  if (!online) {
    return t('fit.offline');
  }
  if (!data) {
    return t(isError ? 'fit.unknown' : 'fit.counting');
  }
  const needsSound = settings.mood !== 'any' || settings.activity !== 'any';
  return joinFacts(
    t('fit.count', { count: data.fitting }),
    needsSound && data.analysed < data.total / 2 && t('fit.unanalysed'),
  );
}

export function WaveSetupSheet({ close }) {
  const { t } = useTranslation('wave');
  const { wave } = useListener();
  const settings = useStore(wave.settings);
  const startWave = useStartWave();
  return (
    <>
      <SheetTitle title={t('shape')} caption={useFitLabel(settings)} />
      {Object.keys(WAVE_SETTING_VALUES).map(name => (
        <SettingPills key={name} name={name} settings={wave.settings} />
      ))}
      <Button
        iconFilled
        icon={Play}
        title={t('start')}
        onPress={() => {
          close();
          startWave();
        }}
      />
    </>
  );
}
