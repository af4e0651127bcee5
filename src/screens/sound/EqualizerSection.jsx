import clamp from 'lodash/clamp.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillGroup } from '../../components/ui/PillGroup.jsx';
import { Slider } from '../../components/ui/Slider.jsx';
import { GroupHeading, Text } from '../../components/ui/Text.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { useServices } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import {
  EQ_BANDS_HZ,
  EQ_LIMIT_DB,
  preampDb,
} from '../../playback/sound/equalizer.js';
import {
  chooseEqPreset,
  eqPresetsOf,
  setEqualizer,
} from '../../playback/sound/soundSettings.js';
import { BAR_TEXT_SCALE } from '../../theme/typography.js';
import { BandStepper } from './BandStepper.jsx';

const signed = gainDb =>
  `${['−', '', '+'][Math.sign(gainDb) + 1]}${Math.abs(gainDb)}`;

function Band({ centreHz, gainDb, isChosen, onChange }) {
  const { t } = useTranslation('player', { keyPrefix: 'sound.equalizer' });
  const hertz = Math.floor(centreHz);
  const mark = (text, tone) => (
    <Text
      aria-hidden
      variant="time"
      tone={tone}
      maxFontSizeMultiplier={BAR_TEXT_SCALE}
      style={styles.mark}
    >
      {text}
    </Text>
  );
  return (
    <View style={styles.band}>
      {mark(signed(gainDb), gainDb === 0 ? 'secondary' : 'accent')}
      <Slider
        vertical
        label={t('band', { hertz })}
        value={gainDb}
        valueText={t('decibels', { gain: signed(gainDb) })}
        min={-EQ_LIMIT_DB}
        max={EQ_LIMIT_DB}
        origin={0}
        onChange={onChange}
      />
      {mark(
        hertz < 1000 ? hertz : t('kilohertz', { kilohertz: hertz / 1000 }),
        isChosen ? 'text' : 'secondary',
      )}
      {isChosen && mark('•', 'accent')}
    </View>
  );
}

export function EqualizerSection() {
  const { t } = useTranslation('player', { keyPrefix: 'sound.equalizer' });
  const { soundSettings } = useServices();
  const settings = useStore(soundSettings);
  const { eqBands, eqPreset } = settings;
  const { wide } = useLayout();
  const [chosen, setChosen] = useState(0);
  const cutDb = Math.round(-preampDb(eqBands));

  function setBand(changed, gainDb) {
    setChosen(changed);
    setEqualizer(
      soundSettings,
      soundSettings
        .get()
        .eqBands.map((held, band) => (band === changed ? gainDb : held)),
    );
  }

  return (
    <View style={styles.section}>
      <GroupHeading>{t('label')}</GroupHeading>
      <View style={styles.bands}>
        {EQ_BANDS_HZ.map((centreHz, band) => (
          <Band
            key={centreHz}
            centreHz={centreHz}
            gainDb={eqBands[band]}
            isChosen={!wide && band === chosen}
            onChange={gainDb => setBand(band, gainDb)}
          />
        ))}
      </View>
      {!wide && (
        <View style={styles.steppers}>
          <BandStepper
            kind="band"
            text={t('band', { hertz: Math.floor(EQ_BANDS_HZ[chosen]) })}
            onStep={step =>
              setChosen(clamp(chosen + step, 0, eqBands.length - 1))
            }
          />
          <BandStepper
            kind="gain"
            text={t('decibels', { gain: signed(eqBands[chosen]) })}
            onStep={step =>
              setBand(
                chosen,
                clamp(eqBands[chosen] + step, -EQ_LIMIT_DB, EQ_LIMIT_DB),
              )
            }
          />
        </View>
      )}
      <PillGroup
        fill
        hideLabel
        label={t('presets')}
        options={Object.keys(eqPresetsOf(settings)).map(value => ({
          value,
          title: t(value),
        }))}
        value={eqPreset}
        onChange={preset => chooseEqPreset(soundSettings, preset)}
      />
      {cutDb > 0 && (
        <Text variant="caption" tone="secondary">
          {t('preamp', { cut: cutDb })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12 },
  bands: { marginHorizontal: -8, flexDirection: 'row' },
  band: { flex: 1 },
  steppers: { marginTop: -8, flexDirection: 'row', gap: 8 },
  mark: { textAlign: 'center' },
});
