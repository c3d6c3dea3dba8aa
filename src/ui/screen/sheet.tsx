import { useIsFocused } from 'expo-router';
import { createContext, use } from 'react';
import { KeyboardAvoidingView, Modal } from 'react-native';

import { SheetOverlay, type SheetOverlayProps } from './sheet-overlay';

/** True while the app shows an overlay that no sheet may cover. */
export const SheetsSuppressedContext = createContext(false);

/**
 * A modal panel at the bottom of the screen, open while it is mounted. iOS presents one modal at
 * a time, so a flow with several steps keeps one `Sheet` mounted and changes its props.
 */
export function Sheet(props: SheetOverlayProps) {
  const isScreenFocused = useIsFocused();
  if (!isScreenFocused || use(SheetsSuppressedContext)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <SheetOverlay {...props} />
      </KeyboardAvoidingView>
    </Modal>
  );
}
