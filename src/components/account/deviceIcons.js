import Laptop from 'lucide-react-native/icons/laptop';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import Tv from 'lucide-react-native/icons/tv';
import Watch from 'lucide-react-native/icons/watch';

export const DEVICE_ICONS = {
  phone: Smartphone,
  tablet: Tablet,
  computer: Laptop,
  tv: Tv,
  watch: Watch,
};
