import Tv from 'lucide-react-native/icons/tv';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button.jsx';
import { useCanBeTv } from '../tv/tvAddress.js';
import { useHostParty } from '../tv/useHostParty.js';

export function HostHereButton({ title }) {
  const { host, isPending } = useHostParty();
  return (
    useCanBeTv() && (
      <Button
        compact
        kind="outlined"
        icon={Tv}
        title={title}
        busy={isPending}
        onPress={host}
        style={styles.button}
      />
    )
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
