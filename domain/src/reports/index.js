export * from './confirmation.js';
export * from './constants.js';
export * from './extractionOutcome.js';
export * from './reportRules.js';
export * from './responses.js';
export * from './rowFlags.js';
