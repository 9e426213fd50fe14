export { openEncryptedStorage } from './encryptedStorage';
export { useEnqueueWrite, useHasUnsentWrites, useQueuedQuery, useUnsentWriteCount } from './hooks';
export { createMutex } from './mutex';
export { persistQueries } from './queryPersistence';
export { openWriteQueue, WRITE_QUEUE_RECORD } from './writeQueue';
