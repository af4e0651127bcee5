import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { createStore } from '../../storage/store.js';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { useSpeaker } from '../speakers/useSpeaker.js';
import { Icon } from '../ui/Icon.jsx';
import { GroupHeading, Text } from '../ui/Text.jsx';
import {
  conversionStep,
  fileStep,
  gainStep,
  outputStep,
  speakerStep,
} from './soundSteps.js';

const DISC_SIZE = 36;
const NO_OUTPUTS = createStore({ outputs: [] });

/** Only the file is known of a track that no engine holds. `changes` are counted where the whole way is. */
function useSteps(track) {
  const { t } = useTranslation('info');
  const { platform, player, server, soundSettings } = useListener();
  const { current } = useStore(player.state);
  const { outputs, chosenId } = useStore(
    platform.audioOutputs?.state ?? NO_OUTPUTS,
  );
  const speaker = useSpeaker();
  const { normalization } = useStore(soundSettings);
  const { converts } = useStore(server);

  const file = fileStep(t, track);
  const path = player.soundPath(track);
  if (!path) {
    const isCast = speaker && current?.track.id === track.id;
    const output =
      isCast && speakerStep(t, speaker, converts ? normalization : 'off');
    return { steps: [file, output].filter(Boolean) };
  }
  const steps = [
    file,
    path.conversion && conversionStep(t, path),
    gainStep(t, path),
    outputStep(t, path, outputs.find(({ id }) => id === chosenId)?.name),
  ].filter(Boolean);
  return {
    steps,
    changes: path.conversion && steps.filter(step => step.changesSound),
  };
}

function Step({ name, icon, value, aside, changesSound, isLast }) {
  const styles = useStyles();
  const { t } = useTranslation('info');
  return (
    <View accessible role="listitem" style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.disc, changesSound && styles.changing]}>
          <Icon
            glyph={icon}
            size={17}
            tone={changesSound ? 'accent' : 'text'}
          />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.words, !isLast && styles.aboveNext]}>
        <View style={styles.spread}>
          <Text variant="time" tone="secondary">
            {t(`path.${name}`)}
          </Text>
          <Text variant="time" tone="secondary">
            {aside}
          </Text>
        </View>
        <Text variant="row">{value}</Text>
      </View>
    </View>
  );
}

/** The way of a track's sound: file, conversion, gain and output. */
export function SoundPath({ track }) {
  const styles = useStyles();
  const { t } = useTranslation('info');
  const { steps, changes } = useSteps(track);
  return (
    <View style={styles.group}>
      <View style={styles.spread}>
        <GroupHeading level={3}>{t('path.title')}</GroupHeading>
        {changes && (
          <Text variant="time" tone="accent">
            {t('path.changes', { count: changes.length })}
          </Text>
        )}
      </View>
      <View style={styles.card}>
        <View role="list">
          {steps.map(step => (
            <Step key={step.name} {...step} isLast={step === steps.at(-1)} />
          ))}
        </View>
        {steps.length === 1 && (
          <Text variant="caption" tone="secondary">
            {t('path.notPlaying')}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  group: { gap: 8 },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  card: {
    padding: 14,
    gap: 12,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  step: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  changing: { borderColor: colors.accent, backgroundColor: colors.tinted },
  line: { flex: 1, width: 1, backgroundColor: colors.outline },
  words: { flex: 1 },
  aboveNext: { paddingBottom: 16 },
}));
