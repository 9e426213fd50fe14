export * from './monthlyInsights.js';
