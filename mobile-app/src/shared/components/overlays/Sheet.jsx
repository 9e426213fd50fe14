import { BaseSheet } from './BaseSheet';
import { DiscardSheet } from './DiscardSheet';
import { useDisclosure } from './useDisclosure';

/**
 * A bottom sheet. A sheet that opens over another belongs in that one's `children`; a sibling
 * waits until the open one has closed.
 */
export function Sheet({ hasUnsavedChanges, onClose, children, ...sheetProps }) {
  const discardSheet = useDisclosure();

  function handleDiscard() {
    discardSheet.close();
    onClose();
  }

  return (
    <BaseSheet {...sheetProps} onClose={hasUnsavedChanges ? discardSheet.open : onClose}>
      {children}
      <DiscardSheet
        isVisible={discardSheet.isVisible}
        onClose={discardSheet.close}
        onConfirm={handleDiscard}
      />
    </BaseSheet>
  );
}
