export * from './linkService.js';
export * from './sharingService.js';
