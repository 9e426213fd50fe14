/**
 * Tracks the pickers and permission dialogs that the app has opened. Android runs each in another
 * activity and reports the app as being in the background meanwhile.
 */
export function createSystemDialogTracker() {
  let openCount = 0;
  return {
    hasOpenDialog: () => openCount > 0,

    /** Counts a dialog as open until the promise of `openDialog()` settles. */
    async trackDialog(openDialog) {
      openCount += 1;
      try {
        return await openDialog();
      } finally {
        openCount -= 1;
      }
    },
  };
}
