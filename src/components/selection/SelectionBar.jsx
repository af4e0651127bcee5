import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useKeys } from '../../hooks/useKeys.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useServices } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { PhoneBars } from './PhoneBars.jsx';
import { WideBar } from './WideBar.jsx';

/** Says how much is selected, and acts on it. `overPlayer` is for a screen with a player bar of its own. */
export default function SelectionBar({ overPlayer }) {
  const { selection } = useServices();
  const state = useStore(selection.current);
  const Bar = useLayout().wide ? WideBar : PhoneBars;
  useKeys({ Escape: selection.clear, 'Ctrl+A': selection.selectAll });
  useEffect(() => {
    if (Platform.OS === 'android') {
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        selection.clear();
        return true;
      });
      return () => back.remove();
    }
  }, [selection]);
  return state && <Bar state={state} overPlayer={overPlayer} />;
}
