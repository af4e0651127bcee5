import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Car from 'lucide-react-native/icons/car-front';
import Disc from 'lucide-react-native/icons/disc-3';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Laptop from 'lucide-react-native/icons/laptop';
import Moon from 'lucide-react-native/icons/moon';
import PartyPopper from 'lucide-react-native/icons/party-popper';

export const ACTIVITY_ICONS = {
  any: AudioWaveform,
  work: Laptop,
  road: Car,
  workout: Dumbbell,
  sleep: Moon,
  party: PartyPopper,
};

export const iconOfWave = ({ activity, rules }) =>
  activity === 'any' && rules ? Disc : ACTIVITY_ICONS[activity];
