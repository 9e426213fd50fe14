import { createContext, useContext, useId, useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { Toast } from './Toast';
import { useDelayedReset } from './useDelayedReset';

// A modal is a native window above the root view. While one is open, it draws what has to stay
// above everything: the toast and the cover.
const LayerContext = createContext(null);
const CoverContext = createContext(null);

// UIKit completes even an unanimated dismissal on a later turn of its run loop.
const MODAL_DISMISSAL_MS = 50;

export function OverlayLayer({ children }) {
  const [modalIds, setModalIds] = useState([]);
  const [activeModalId] = modalIds;
  const layer = useMemo(() => ({ activeModalId, setModalIds }), [activeModalId]);
  return (
    <LayerContext value={layer}>
      {children}
      {!activeModalId && <Toast />}
    </LayerContext>
  );
}

/**
 * Queues a modal while `isRequested`, and returns whether it may be presented.
 * iOS drops a modal that is presented while another is open.
 */
export function useModalQueue(isRequested) {
  const modalId = useId();
  const { activeModalId, setModalIds } = useContext(LayerContext);
  useLayoutEffect(() => {
    if (!isRequested) return undefined;
    setModalIds((ids) => [...ids, modalId]);
    return () => setModalIds((ids) => ids.filter((id) => id !== modalId));
  }, [isRequested, modalId, setModalIds]);
  const isBlocked = isRequested && Boolean(activeModalId) && activeModalId !== modalId;
  const isWaiting = useDelayedReset(isBlocked, MODAL_DISMISSAL_MS);
  return isRequested && activeModalId === modalId && !isWaiting;
}

export function useIsCovered() {
  return Boolean(useContext(CoverContext));
}

/**
 * While `cover` is an element, hides `children` and their modals from view, touch and screen
 * readers without unmounting them. With `isInModal`, it inherits the `cover` of its ancestor.
 */
export function Coverable({ cover: ownCover, isInModal, children }) {
  const { colors } = useTheme();
  const { activeModalId } = useContext(LayerContext);
  const inheritedCover = useContext(CoverContext);
  const cover = ownCover || inheritedCover;
  const isCoverInLayer = Boolean(cover) && (isInModal || !activeModalId);
  return (
    <CoverContext value={cover}>
      <View
        collapsable={false}
        aria-hidden={isCoverInLayer}
        inert={isCoverInLayer}
        style={[styles.content, isCoverInLayer && styles.hidden]}
      >
        {children}
      </View>
      {cover && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          {isCoverInLayer && cover}
        </View>
      )}
    </CoverContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
