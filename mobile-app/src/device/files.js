import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const DOWNLOAD_DIRECTORY = 'Downloads';
const TEMPORARY_DIRECTORIES = [
  DOWNLOAD_DIRECTORY,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
];

export const fileSharing = {
  /** Streams `url` to the cache and resolves to the file's URI. An HTTP error has `response`. */
  async downloadFile({ url, fileName, headers, signal, onProgress }) {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY);
    directory.create({ idempotent: true });
    try {
      const options = { headers, signal, onProgress, idempotent: true };
      return (await File.downloadFileAsync(url, new File(directory, fileName), options)).uri;
    } catch (error) {
      // expo-file-system reports the HTTP status only in its message.
      const status = /response has status:? (\d{3})/.exec(error.message)?.[1];
      throw Object.assign(error, { response: status && { status: Number(status) } });
    }
  },

  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
};

/** Deletes picked reports and downloaded exports. iOS can put picked photos in the cache's root. */
export async function clearTemporaryFiles() {
  for (const entry of Paths.cache.list()) {
    if (entry instanceof File || TEMPORARY_DIRECTORIES.includes(entry.name)) entry.delete();
  }
}
