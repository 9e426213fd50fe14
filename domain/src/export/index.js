export * from './exportJobs.js';
export * from './exportRecords.js';
