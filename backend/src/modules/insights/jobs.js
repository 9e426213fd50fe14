import { generateInsights } from './service.js';

export const jobs = [
  {
    name: 'generate-insights',
    // Hourly, because the 1st begins at a different instant in each time zone.
    schedule: '1 * * * *',
    expireInSeconds: 1800,
    handle: (context) => generateInsights(context),
  },
];
