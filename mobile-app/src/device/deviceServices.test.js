import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createBrowserServices } from '../../../dev/browser/browserServices';
import { createFakeServer } from '../../../dev/fake-server';
import { createTestServices } from '../../testing/testServices';
import { createDeviceServices } from './deviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));

const services = createDeviceServices({ apiUrl: 'https://api.example.com' });

afterEach(() => jest.clearAllMocks());

function createCacheFile(...pathSegments) {
  const file = new File(Paths.cache, ...pathSegments);
  file.create({ intermediates: true, overwrite: true });
  file.write('12345');
  return file;
}

test('the device and the browser provide every function that the tests rely on', () => {
  const testServices = createTestServices(createFakeServer());
  const testOnlyPaths = [
    'clock.set',
    'clock.advance',
    'httpOptions.adapter',
    'network.setConnected',
    'secureStorage.getAllKeys',
  ];
  const paths = Object.entries(testServices)
    .flatMap(([name, service]) =>
      typeof service === 'function'
        ? name
        : Object.keys(service)
            .filter((key) => typeof service[key] === 'function')
            .map((key) => `${name}.${key}`),
    )
    .filter((path) => !testOnlyPaths.includes(path));
  for (const implementation of [services, createBrowserServices({ apiUrl: '/api' })]) {
    for (const path of paths) expect(implementation).toHaveProperty(path, expect.any(Function));
  }
});

describe('filePicker', () => {
  const { filePicker } = services;

  test('reports a denied camera without launching it', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await filePicker.takePhoto()).toEqual({ status: 'denied', files: [] });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('reports a cancelled picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await filePicker.pickDocuments()).toEqual({ status: 'cancelled', files: [] });
  });

  test('leaves a PDF unchanged', async () => {
    const asset = { uri: createCacheFile('a.pdf').uri, name: 'a.pdf', mimeType: 'application/pdf' };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
    expect((await filePicker.pickDocuments()).files).toEqual([{ ...asset, size: 5 }]);
  });

  test('converts a 48-megapixel HEIC photo to a smaller JPEG', async () => {
    const { uri } = createCacheFile('converted.jpg');
    const image = {
      width: 6048,
      height: 8064,
      saveAsync: jest.fn(async () => ({ uri })),
      release() {},
    };
    const context = {
      renderAsync: async () => image,
      resize: jest.fn(() => context),
      release() {},
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    const assets = [{ uri: 'file:///1.heic', fileName: 'IMG_1.HEIC', mimeType: 'image/heic' }];
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

    const { files } = await filePicker.pickPhotos({ selectionLimit: 10 });
    expect(files).toEqual([{ uri, name: 'IMG_1.jpg', mimeType: 'image/jpeg', size: 5 }]);
    expect(context.resize).toHaveBeenCalledWith({ width: 3072 });
    expect(image.saveAsync.mock.lastCall).toMatchObject([{ format: 'jpeg' }]);
  });
});

describe('files', () => {
  test('clears picked files and downloads, and no other cache', async () => {
    const privateFiles = [
      ['photo.jpg'],
      ['DocumentPicker', 'a.pdf'],
      ['Downloads', 'export.zip'],
    ].map((path) => createCacheFile(...path));
    createCacheFile('fonts', 'a.ttf');
    await services.clearTemporaryFiles();
    expect(privateFiles.filter((file) => file.exists)).toEqual([]);
    expect(new Directory(Paths.cache, 'fonts').exists).toBe(true);
  });

  test.each(['response has status 401', 'response has status: 401'])(
    'reads the HTTP status from %p',
    async (message) => {
      jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message));
      const download = services.fileSharing.downloadFile({
        url: 'https://api.example.com/a',
        fileName: 'a.zip',
      });
      await expect(download).rejects.toMatchObject({ response: { status: 401 } });
    },
  );
});

describe('reminders', () => {
  const REMINDER = { hour: 8, minute: 30, title: 'Title', body: 'Body', channelName: 'Channel' };
  const { scheduleNotificationAsync, cancelScheduledNotificationAsync } = Notifications;

  test('schedules a daily trigger, then cancels it, in call order', async () => {
    await Promise.all([services.reminders.schedule(REMINDER), services.reminders.cancel()]);
    expect(scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'daily-reminder',
      content: { title: 'Title', body: 'Body' },
      trigger: { type: 'daily', hour: 8, minute: 30, channelId: 'daily-reminder' },
    });
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
    expect(cancelScheduledNotificationAsync.mock.invocationCallOrder[0]).toBeGreaterThan(
      scheduleNotificationAsync.mock.invocationCallOrder[0],
    );
  });

  test('schedules nothing without the permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await services.reminders.schedule(REMINDER);
    expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});
