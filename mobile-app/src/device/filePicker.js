import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const MAX_IMAGE_SIDE = 4096;
const JPEG_QUALITY = 0.9;
const IMAGE_OPTIONS = { mediaTypes: ['images'], quality: 1 };
const DENIED_RESULT = { status: 'denied', files: [] };

/** Re-encoding converts HEIC, applies the EXIF rotation and drops the photo's GPS position. */
async function convertToJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const scale = MAX_IMAGE_SIDE / Math.max(image.width, image.height);
  if (scale < 1) {
    const fullSizeImage = image;
    image = await context.resize({ width: Math.round(image.width * scale) }).renderAsync();
    fullSizeImage.release();
  }
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return result.uri;
}

async function createPickedFile({ uri, name, mimeType }) {
  // A PNG is usually a screenshot, whose small text JPEG would blur.
  if (!mimeType.startsWith('image/') || mimeType === 'image/png') {
    return { uri, name, mimeType, size: new File(uri).size };
  }
  const jpegUri = await convertToJpeg(uri);
  return {
    uri: jpegUri,
    name: `${name.replace(/\.\w+$/, '')}.jpg`,
    mimeType: 'image/jpeg',
    size: new File(jpegUri).size,
  };
}

async function createPickResult({ canceled, assets }, defaultMimeType) {
  if (canceled) return { status: 'cancelled', files: [] };
  const files = [];
  // One at a time, because a decoded photo takes about 50 MB.
  for (const { uri, name, fileName, mimeType } of assets) {
    const asset = { uri, name: name ?? fileName ?? 'photo', mimeType: mimeType ?? defaultMimeType };
    files.push(await createPickedFile(asset));
  }
  return { status: 'picked', files };
}

/** Each picker resolves to `{ status: 'picked' | 'cancelled' | 'denied', files }`. */
export const filePicker = {
  async pickDocuments() {
    const result = await getDocumentAsync({ type: ['application/pdf', 'image/*'], multiple: true });
    return createPickResult(result, 'application/octet-stream');
  },

  /** The system photo picker needs no permission. */
  async pickPhotos({ selectionLimit }) {
    const result = await ImagePicker.launchImageLibraryAsync({
      ...IMAGE_OPTIONS,
      allowsMultipleSelection: selectionLimit > 1,
      orderedSelection: true,
      selectionLimit,
    });
    return createPickResult(result, 'image/jpeg');
  },

  async takePhoto() {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return DENIED_RESULT;
    try {
      return createPickResult(await ImagePicker.launchCameraAsync(IMAGE_OPTIONS), 'image/jpeg');
    } catch (error) {
      // Before Android 10, launching the camera also asks for the storage permission.
      if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return DENIED_RESULT;
      throw error;
    }
  },

  createFormDataPart: ({ uri, name, mimeType }) => ({ uri, name, type: mimeType }),
};
