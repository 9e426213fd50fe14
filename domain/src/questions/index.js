export * from './questionRules.js';
export * from './responses.js';
