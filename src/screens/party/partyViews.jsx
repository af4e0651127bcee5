import { useEffect } from 'react';
import { usePartyQuery } from '../../components/party/useParty.js';
import { AddTracks } from './AddTracks.jsx';
import { PartyPeople } from './people/PartyPeople.jsx';

/** A screen that closes once the listener is at no party. */
const duringParty = View =>
  function PartyView({ navigation }) {
    const isOver = usePartyQuery().data === null;
    useEffect(() => {
      if (isOver) {
        navigation.popTo('Party');
      }
    }, [isOver, navigation]);
    return <View />;
  };

export const PartyAddScreen = duringParty(AddTracks);
export const PartyPeopleScreen = duringParty(PartyPeople);
