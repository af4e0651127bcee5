import { useNavigation } from '@react-navigation/native';

/** Opens a screen by name, going back to it if it is already open beneath. */
export function useOpenScreen() {
  const navigation = useNavigation();
  return name => navigation.navigate(name, undefined, { pop: true });
}
