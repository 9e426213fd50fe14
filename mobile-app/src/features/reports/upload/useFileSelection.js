import { assertReportFiles, MAX_REPORT_PAGE_COUNT } from '@seedleaf/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime, useServices } from '../../../shared/services';

/** The files chosen for one report. A choice that breaks a limit is refused; earlier ones stay. */
export function useFileSelection() {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const { trackDialog } = useRuntime().systemDialogs;
  const [files, setFiles] = useState([]);
  const [errorMessage, setErrorMessage] = useState(null);
  const [isPicking, setIsPicking] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  /** Returns whether `candidateFiles` can be uploaded, and shows the reason if not. */
  function validateFiles(candidateFiles = files) {
    try {
      assertReportFiles(candidateFiles);
      setErrorMessage(null);
      return true;
    } catch (error) {
      setErrorMessage(error.message);
      return false;
    }
  }

  async function addFiles(openPicker) {
    setIsPicking(true);
    try {
      const { status, files: pickedFiles } = await trackDialog(openPicker);
      const nextFiles = [...files, ...pickedFiles];
      if (status === 'picked' && validateFiles(nextFiles)) setFiles(nextFiles);
    } catch {
      setErrorMessage(t('reports.upload.pickerError'));
    } finally {
      setIsPicking(false);
    }
  }

  async function openCamera() {
    const result = await filePicker.takePhoto();
    const isDenied = result.status === 'denied';
    setIsCameraDenied(isDenied);
    return isDenied ? filePicker.pickDocuments() : result;
  }

  function removeFile(file) {
    setFiles(files.filter((other) => other !== file));
    setErrorMessage(null);
  }

  const selectionLimit = MAX_REPORT_PAGE_COUNT - files.length;
  return {
    files,
    errorMessage,
    isCameraDenied,
    canAddFiles: selectionLimit > 0 && !isPicking,
    validateFiles,
    removeFile,
    pickDocuments: () => addFiles(() => filePicker.pickDocuments()),
    pickPhotos: () => addFiles(() => filePicker.pickPhotos({ selectionLimit })),
    takePhoto: () => addFiles(openCamera),
  };
}
