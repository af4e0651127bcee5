import { useEffect } from 'react';
import { useListener } from '../../hooks/useServices.js';
import SignInScreen from '../account/SignInScreen.jsx';

const DESTINATIONS = { PartyLink: 'Party', TvLink: 'TvSignIn' };

/** Where a TV's QR code leads. It holds on to the code while its reader signs in. */
export default function ScannedCodeScreen({ navigation, route, children }) {
  const listener = useListener();
  useEffect(() => {
    if (listener) {
      const destination = {
        name: DESTINATIONS[route.name],
        params: route.params,
      };
      navigation.reset({ routes: [{ name: 'Tabs' }, destination] });
    }
  }, [listener, navigation, route]);
  return listener ? null : (
    <SignInScreen navigation={navigation}>{children}</SignInScreen>
  );
}
