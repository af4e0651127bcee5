import { QueryClientProvider } from '@tanstack/react-query';
import memoize from 'lodash/memoize.js';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePartyQuery } from '../../../components/party/useParty.js';
import { createVisiting } from '../../../devices/party/visiting.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { ListenerContext, useServices } from '../../../hooks/useServices.js';
import { useStore } from '../../../hooks/useStore.js';
import { useTint } from '../../../hooks/useTint.js';
import { fadeTo } from '../../../theme/gradient.js';
import { GUTTER, READABLE_WIDTH } from '../../../theme/metrics.js';
import { themedStyles } from '../../../theme/theme.js';
import { AddTracks } from '../AddTracks.jsx';
import { PartyPeople } from '../people/PartyPeople.jsx';
import { PartyRoom, ROOM_WIDTH } from '../room/PartyRoom.jsx';
import { Arrival } from './Arrival.jsx';
import { CheckingParty, CannotJoin } from './JoinPage.jsx';

const VIEWS = new Map([
  ['add', AddTracks],
  ['people', PartyPeople],
]);

// Made here, so that only a visitor's browser loads it.
const visitingOf = memoize(createVisiting);

function Inside({ Shown, open }) {
  const styles = useStyles();
  const maxWidth = useLayout().roomy ? ROOM_WIDTH : READABLE_WIDTH;
  const { top, bottom } = useSafeAreaInsets();
  const { data: party, isError } = usePartyQuery();
  const tint = useTint(party?.playing?.track.artworkUrl);
  if (!party) {
    return isError ? <CannotJoin reason="away" /> : <CheckingParty />;
  }
  if (!party.isAdmitted) {
    return <CannotJoin hostName={party.host.username} reason="waiting" />;
  }
  return Shown ? (
    <View style={styles.column}>
      <Shown />
    </View>
  ) : (
    <>
      {/* Not TintedFrame, which would have a visitor load the animation library. */}
      <View style={[styles.tint, tint && { backgroundColor: tint }]} />
      <View style={[styles.column, { maxWidth, paddingTop: top + GUTTER }]}>
        <PartyRoom party={party} open={open} clearance={bottom + GUTTER} />
      </View>
    </>
  );
}

/** All that a visitor sees. Each view is a step in the browser's history, so that Back leads to the room. */
export default function VisitScreen({ navigation, route }) {
  const { link, view } = route.params;
  const visiting = visitingOf(useServices());
  const visit = useStore(visiting.visit);
  // After a reload no room lies beneath a view, and its Back would leave the party.
  const isFirst =
    navigation.getState().routes.find(({ name }) => name === route.name)
      ?.key === route.key;
  const hasPass = visit?.link === link;
  useEffect(() => {
    if (isFirst && view) {
      navigation.setParams({ view: undefined });
    } else if (view && !hasPass) {
      navigation.goBack();
    }
  }, [isFirst, view, hasPass, navigation]);

  return hasPass ? (
    <ListenerContext key={visit.token} value={visit}>
      <QueryClientProvider client={visit.queryClient}>
        <Inside
          Shown={VIEWS.get(view)}
          open={next => navigation.push(route.name, { link, view: next })}
        />
      </QueryClientProvider>
    </ListenerContext>
  ) : (
    <Arrival visiting={visiting} link={link} />
  );
}

const useStyles = themedStyles(colors => ({
  tint: {
    position: 'absolute',
    inset: 0,
    height: 560,
    ...fadeTo(colors.background, { from: 10 }),
  },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
  },
}));
