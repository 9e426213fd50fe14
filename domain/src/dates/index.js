export * from './calendarDate.js';
