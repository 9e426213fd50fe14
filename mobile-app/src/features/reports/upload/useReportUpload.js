import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../shared/services';
import { useUploadReport } from '../queries';

/** `sendReport` resolves to the report, or to null when the upload is cancelled. */
export function useReportUpload() {
  const { createId } = useServices();
  const mutation = useUploadReport();
  const [percent, setPercent] = useState(0);
  const attemptRef = useRef(null);

  const cancelUpload = () => attemptRef.current?.controller.abort();
  useEffect(() => cancelUpload, []);

  async function sendReport(details, files) {
    // The same content keeps its id, so sending it again after a lost response stores it once.
    const content = JSON.stringify([details, files]);
    const id = attemptRef.current?.content === content ? attemptRef.current.id : createId();
    const controller = new AbortController();
    attemptRef.current = { id, content, controller };
    setPercent(0);
    try {
      return await mutation.mutateAsync({
        fields: { id, ...details },
        files,
        signal: controller.signal,
        onProgress: (fraction) => setPercent(Math.round(fraction * 100)),
      });
    } catch (error) {
      if (controller.signal.aborted) return null;
      throw error;
    }
  }

  return { sendReport, cancelUpload, percent, isUploading: mutation.isPending };
}
