import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { Coverable, useIsCovered } from './OverlayLayer';
import { Toast } from './Toast';

// Nested sheets share one native modal, because iOS can leave a modal on screen when it is
// dismissed together with a modal that it presents.
const SheetStackContext = createContext(null);

// On an iPhone a modal defaults to portrait, and would rotate the app when it opens.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

export function useIsInSheet() {
  return useContext(SheetStackContext) !== null;
}

/** Only the topmost entry is interactive and receives the back button. */
function SheetStackEntry({ onClose, ...viewProps }) {
  const { entries, setEntries } = useContext(SheetStackContext);
  const id = useId();
  const closeRef = useRef(onClose);
  useLayoutEffect(() => {
    closeRef.current = onClose;
  });
  useLayoutEffect(() => {
    // KeyboardAvoidingView does not avoid a keyboard that was open before it mounted.
    Keyboard.dismiss();
    setEntries((items) => [...items, { id, close: () => closeRef.current() }]);
    return () => setEntries((items) => items.filter((entry) => entry.id !== id));
  }, [id, setEntries]);
  const isObscured = entries.slice(0, -1).some((entry) => entry.id === id);
  return <View {...viewProps} aria-hidden={isObscured} inert={isObscured} style={styles.fill} />;
}

export function SheetModal({ title, onClose, children }) {
  const isCovered = useIsCovered();
  const [entries, setEntries] = useState([]);
  const stack = useMemo(() => ({ entries, setEntries }), [entries]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={() => !isCovered && entries.at(-1).close()}
    >
      <GestureHandlerRootView style={styles.fill}>
        <SheetStackContext value={stack}>
          <Coverable isInModal>
            <Portal.Host>
              <SheetStackEntry onClose={onClose}>{children}</SheetStackEntry>
            </Portal.Host>
          </Coverable>
        </SheetStackContext>
        <Toast />
      </GestureHandlerRootView>
    </Modal>
  );
}

/** A portal renders one commit late, so a text input's state belongs inside `children`. */
export function NestedSheetPortal({ title, onClose, children }) {
  return (
    <Portal>
      <SheetStackEntry role="dialog" aria-label={title} onClose={onClose}>
        {children}
      </SheetStackEntry>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
