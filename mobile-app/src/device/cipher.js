import { toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

const importKey = (key) => AESEncryptionKey.import(key, 'base64');

/** AES-256-GCM with a random nonce per message. Keys and ciphertexts are base64 text. */
export const cipher = {
  async generateKey() {
    return (await AESEncryptionKey.generate()).encoded('base64');
  },

  async encrypt(key, text) {
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), await importKey(key));
    return sealedData.combined('base64');
  },

  async decrypt(key, ciphertext) {
    // On Android `fromCombined` accepts only bytes, although its type also allows base64 text.
    const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
    return new TextDecoder().decode(await aesDecryptAsync(sealedData, await importKey(key)));
  },
};
