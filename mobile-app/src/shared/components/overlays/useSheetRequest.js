import { useCallback, useState } from 'react';

/**
 * The state of a sheet that opens on a `subject`. `key` changes with every opening, which resets
 * the sheet's form; `subject` outlasts `close`, so the content stays while the sheet slides out.
 */
export function useSheetRequest() {
  const [request, setRequest] = useState({ key: 0, subject: null, isVisible: false });
  const open = useCallback(
    (subject) => setRequest(({ key }) => ({ key: key + 1, subject, isVisible: true })),
    [],
  );
  const close = useCallback(() => setRequest((current) => ({ ...current, isVisible: false })), []);
  return { ...request, open, close };
}
