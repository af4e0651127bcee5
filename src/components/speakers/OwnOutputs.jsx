import Airplay from 'lucide-react-native/icons/airplay';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Headphones from 'lucide-react-native/icons/headphones';
import { useTranslation } from 'react-i18next';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { DEVICE_ICONS } from '../account/deviceIcons.js';
import { useRemoteDevice } from '../devices/useRemoteDevice.js';
import { RadioRow } from '../ui/RadioRow.jsx';
import { Row } from '../ui/Row.jsx';
import { useSpeaker } from './useSpeaker.js';

const PICKER_ICONS = { airplay: Airplay, switcher: Bluetooth };

/** Whether the sound `isHere`, and the way to bring it from a speaker or another device. */
function useSoundHere() {
  const { remote, speakers } = useListener();
  const speaker = useSpeaker();
  const device = useRemoteDevice();
  function bringHere() {
    speakers.playHere();
    remote.playHere();
  }
  return { isHere: !speaker && !device, bringHere };
}

function ThisDevice(choice) {
  const { t } = useTranslation('speakers');
  const { device } = useListener().platform;
  return (
    <RadioRow
      icon={DEVICE_ICONS[device.kind]}
      title={t('thisDevice')}
      {...choice}
    />
  );
}

function BrowserOutputs({ onProblem }) {
  const { t } = useTranslation('speakers');
  const { audioOutputs } = useListener().platform;
  const { outputs, chosenId, areHidden } = useStore(audioOutputs.state);
  const { isHere, bringHere } = useSoundHere();

  const choiceOf = ({ id, name }) => ({
    isChosen: isHere && id === chosenId,
    onPress() {
      bringHere();
      audioOutputs
        .choose(id)
        .catch(() => onProblem(t('browser.failed', { name })));
    },
  });
  return (
    <>
      <ThisDevice {...choiceOf({ id: '', name: t('thisDevice') })} />
      {outputs.map(output => (
        <RadioRow
          key={output.id}
          icon={Headphones}
          title={output.name}
          {...choiceOf(output)}
        />
      ))}
      {areHidden && (
        <Row
          chevron
          icon={Headphones}
          title={t('browser.reveal')}
          caption={t('browser.revealCaption')}
          onPress={() =>
            audioOutputs.reveal().catch(() => onProblem(t('browser.refused')))
          }
        />
      )}
    </>
  );
}

function SystemPicker({ onProblem }) {
  const {
    platform: { outputPicker: picker },
    speakers,
  } = useListener();
  const { t } = useTranslation('speakers', {
    keyPrefix: `system.${picker.kind}`,
  });

  async function open() {
    // The system routes this device's sound only. Paused, so that none comes from the phone meanwhile.
    speakers.playHere({ play: false });
    if (!(await picker.open())) {
      onProblem(t('failed'));
    }
  }
  return (
    <Row
      chevron
      icon={PICKER_ICONS[picker.kind]}
      title={t('title')}
      caption={t('caption')}
      onPress={open}
    />
  );
}

/** This device, and whichever of its routes the system lets an app offer. */
export function OwnOutputs({ onProblem }) {
  const { platform } = useListener();
  const { isHere, bringHere } = useSoundHere();
  return platform.audioOutputs ? (
    <BrowserOutputs onProblem={onProblem} />
  ) : (
    <>
      <ThisDevice isChosen={isHere} onPress={bringHere} />
      {platform.outputPicker && <SystemPicker onProblem={onProblem} />}
    </>
  );
}
