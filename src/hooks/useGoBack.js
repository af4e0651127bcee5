import { useNavigation } from '@react-navigation/native';

/** Goes back, or to the first screen where a link opened this one directly. */
export function useGoBack() {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.reset({
          routes: [{ name: navigation.getState().routeNames[0] }],
        });
}

/** Uncovers the screen beneath, however often the listener went to and fro above it. */
export function useClose() {
  const navigation = useNavigation();
  return () => navigation.pop();
}
