import { useIsFocused } from '@react-navigation/native';
import { use, useEffectEvent, useLayoutEffect } from 'react';
import { useListener, useServices } from '../../hooks/useServices.js';
import { WayBack } from './TvFrame.jsx';
import { TvHome } from './TvHome.jsx';
import { TvNowPlaying } from './TvNowPlaying.jsx';
import { TvParty } from './TvParty.jsx';
import { TvSignIn } from './TvSignIn.jsx';

const VIEWS = new Map([
  ['playing', TvNowPlaying],
  ['party', TvParty],
]);

/** While mounted, the whole app is dark, drawn large and steered by a remote. */
function TvLayout({ onBack, children }) {
  const { platform, sheets, isTvLayout } = useServices();
  const { takeRemoteControl } = use(platform.loadRemoteControl());
  const goBack = useEffectEvent(() => {
    const action = sheets.current.get() ? sheets.close : onBack;
    action?.();
    return Boolean(action);
  });
  useLayoutEffect(() => {
    const release = takeRemoteControl(() => goBack());
    isTvLayout.set(true);
    return () => {
      release();
      isTvLayout.set(false);
    };
  }, [takeRemoteControl, isTvLayout]);
  return <WayBack value={onBack}>{children}</WayBack>;
}

/** Each view is a step in the browser's history, since on many TVs that is all that Back does. */
export default function TvScreen({ navigation, route }) {
  const listener = useListener();
  const isFocused = useIsFocused();
  const View = listener ? (VIEWS.get(route.params?.view) ?? TvHome) : TvSignIn;

  function goHome() {
    const [below, top] = navigation.getState().routes.slice(-2);
    if (top?.key === route.key && below.name === route.name) {
      navigation.goBack();
    } else {
      navigation.setParams({ view: undefined });
    }
  }

  return (
    isFocused && (
      <TvLayout onBack={[TvHome, TvSignIn].includes(View) ? undefined : goHome}>
        <View key={listener?.key} goHome={goHome} />
      </TvLayout>
    )
  );
}
