import { useTranslation } from 'react-i18next';
import { QUALITIES } from '../../../protocol/media.js';
import { SaveDataRow } from '../../components/downloads/SaveDataRow.jsx';
import { VolumeControl } from '../../components/player/VolumeControl.jsx';
import { useEffectsNote } from '../../components/speakers/useEffectsNote.js';
import { Card, RowGroup } from '../../components/ui/Card.jsx';
import { Page } from '../../components/ui/Page.jsx';
import { Row } from '../../components/ui/Row.jsx';
import { SwitchRow } from '../../components/ui/SwitchRow.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { NORMALIZATIONS } from '../../../protocol/loudness.js';
import {
  meteredQualities,
  streamingQuality,
} from '../../playback/sound/soundSettings.js';
import { EqualizerSection } from './EqualizerSection.jsx';
import { TransitionSection } from './TransitionSection.jsx';

/** Shows the `value` in force for one setting, and opens its `values` as a sheet. `words` holds a title and caption for each. */
function ChoiceRow({
  title,
  hint,
  setting,
  value,
  values,
  words = setting,
  disabled,
}) {
  const { t } = useTranslation('player', { keyPrefix: `sound.${words}` });
  const { soundSettings, sheets } = useListener();
  const options = values.map(each => ({
    value: each,
    title: t(`${each}.title`),
    caption: t(`${each}.caption`),
  }));
  const onChoose = chosen => soundSettings.merge({ [setting]: chosen });
  return (
    <Row
      chevron
      disabled={disabled}
      title={title}
      caption={joinFacts(t(`${value}.title`), t(`${value}.caption`))}
      onPress={() =>
        sheets.open('choice', {
          title,
          caption: hint,
          options,
          value,
          onChoose,
        })
      }
    />
  );
}

export default function SoundScreen() {
  const { t } = useTranslation('player');
  const { platform, player, server, sheets, soundSettings } = useListener();
  const settings = useStore(soundSettings);
  const { savesData } = useStore(platform.network);
  const converts = useStore(server, details => details.converts);
  const effectsNote = useEffectsNote();
  const can = player.capabilities();
  return (
    <Page narrow title={t('sound.title')}>
      {effectsNote && (
        <Card tinted>
          <Text>{effectsNote}</Text>
        </Card>
      )}
      {can.overlap && <TransitionSection />}
      {can.eq && <EqualizerSection />}
      <RowGroup label={t('sound.output')}>
        <VolumeControl />
        <ChoiceRow
          title={t('sound.normalization.label')}
          setting="normalization"
          value={settings.normalization}
          values={NORMALIZATIONS}
        />
        {can.spatial && (
          <SwitchRow
            title={t('sound.spatial.title')}
            caption={t('sound.spatial.caption')}
            value={settings.spatial}
            onChange={isOn => soundSettings.merge({ spatial: isOn })}
          />
        )}
      </RowGroup>
      {converts && (
        <RowGroup label={t('sound.streaming')}>
          <ChoiceRow
            title={t('sound.quality.label')}
            setting="quality"
            value={streamingQuality(settings, { savesData })}
            values={QUALITIES}
            disabled={savesData}
          />
          <SaveDataRow>
            <ChoiceRow
              title={t('sound.quality.meteredLabel')}
              hint={t('sound.quality.meteredHint')}
              setting="meteredQuality"
              words="quality"
              value={streamingQuality(settings, { metered: true })}
              values={meteredQualities(settings)}
            />
          </SaveDataRow>
        </RowGroup>
      )}
      {platform.keyboard && platform.device.kind === 'computer' && (
        <RowGroup label={t('sound.keyboard')}>
          <Row
            chevron
            title={t('shortcuts.title')}
            caption={t('shortcuts.caption')}
            onPress={() => sheets.open('shortcuts')}
          />
        </RowGroup>
      )}
    </Page>
  );
}
