import { useEffect, useLayoutEffect } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { TapShield } from './TapShield.jsx';

/** A Modal is a window of its own, above the app's TapShield. */
function PhoneLayer({ label, children }) {
  const { sheets } = useServices();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={sheets.close}
    >
      {children}
      <TapShield />
    </Modal>
  );
}

/** Not a Modal, which would hold the keyboard and the pointer while the sheet slides away. */
function BrowserLayer({ open, sheetKey, label, children }) {
  const { page } = useServices().platform;
  useLayoutEffect(
    () => (open ? page.focusSheet() : page.rescueFocus()),
    [page, open, sheetKey],
  );
  // By then the sheet's action may have removed the control that opened it.
  useEffect(() => page.rescueFocus, [page]);
  return (
    <View
      role="dialog"
      aria-modal={open}
      aria-label={label}
      inert={!open}
      style={styles.overPage}
    >
      {children}
    </View>
  );
}

/** Lies over the screens, and has the keyboard for as long as its sheet is `open`. */
export const SheetLayer = Platform.OS === 'web' ? BrowserLayer : PhoneLayer;

const styles = StyleSheet.create({
  overPage: { position: 'fixed', inset: 0, zIndex: 1 },
});
