import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { create as createAxios } from 'axios';
import { TextInput, View } from 'react-native';
import { createStore } from 'zustand';
import { createAxiosAdapter } from '../../dev/fake-server';

function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

const decodeBase64 = (text) => Buffer.from(text, 'base64');

const nodeCipher = {
  generateKey: async () => randomBytes(32).toString('base64'),
  async encrypt(key, text) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', decodeBase64(key), nonce);
    const ciphertext = Buffer.concat([cipher.update(text), cipher.final()]);
    return [nonce, ciphertext, cipher.getAuthTag()]
      .map((part) => part.toString('base64'))
      .join('.');
  },
  async decrypt(key, sealedText) {
    const [nonce, ciphertext, tag] = sealedText.split('.').map(decodeBase64);
    const decipher = createDecipheriv('aes-256-gcm', decodeBase64(key), nonce).setAuthTag(tag);
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
  },
};

function TextPicker({ value, onChange, onBlur, accessibilityLabel, style, children }) {
  return (
    <View style={style}>
      {children}
      <TextInput
        aria-label={accessibilityLabel}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </View>
  );
}

export function createPickedFile({
  name = 'report.pdf',
  mimeType = 'application/pdf',
  size = 2048,
} = {}) {
  return { uri: `file:///cache/${randomUUID()}/${name}`, name, mimeType, size };
}

function createFilePicker() {
  const mockPicker = (file) =>
    jest.fn(async () => ({ status: 'picked', files: [createPickedFile(file)] }));
  const photo = { name: 'page.jpg', mimeType: 'image/jpeg' };
  return {
    pickDocuments: mockPicker(),
    pickPhotos: mockPicker(photo),
    takePhoto: mockPicker(photo),
    /** The content is only the signature by which the server recognises the file's type. */
    createFormDataPart({ name, mimeType }) {
      const signature = mimeType === 'application/pdf' ? '%PDF-1.7\n' : '\xff\xd8\xff\xe0';
      return new File([Buffer.from(signature, 'latin1')], name, { type: mimeType });
    },
  };
}

function createNetwork() {
  const store = createStore(() => ({ isConnected: true }));
  return {
    setConnected: (isConnected) => store.setState({ isConnected }),
    subscribe(listener) {
      listener(store.getState().isConnected);
      return store.subscribe(({ isConnected }) => listener(isConnected));
    },
  };
}

/** In-memory device services that talk to the fake `server` and share its clock. */
export function createTestServices(server) {
  const httpOptions = { adapter: createAxiosAdapter(server) };
  const mockResolving = (value) => jest.fn(async () => value);
  return {
    httpOptions,
    queryOptions: { retry: false },
    clock: server.clock,
    createId: () => randomUUID(),
    cipher: nodeCipher,
    keyValueStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    network: createNetwork(),
    localization: {
      getLocale: jest.fn(() => 'en-GB'),
      getRegion: jest.fn(() => 'GB'),
      getTimeZone: jest.fn(() => 'UTC'),
      getFirstWeekday: jest.fn(() => 2),
    },
    filePicker: createFilePicker(),
    fileSharing: {
      downloadFile: jest.fn(async ({ url, headers, fileName }) => {
        await createAxios(httpOptions).get(url, { headers });
        return `file:///cache/${fileName}`;
      }),
      shareFile: mockResolving(),
    },
    clearTemporaryFiles: mockResolving(),
    setScreenCaptureBlocked: mockResolving(),
    shareText: mockResolving('shared'),
    reminders: {
      hasPermission: mockResolving(true),
      requestPermission: mockResolving(true),
      schedule: mockResolving(),
      cancel: mockResolving(),
    },
    biometrics: { isAvailable: mockResolving(true), authenticate: mockResolving(true) },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn(), playWarning: jest.fn() },
    openSettings: mockResolving(),
    hideSplashScreen: jest.fn(),
    DatePicker: TextPicker,
    TimePicker: TextPicker,
  };
}
