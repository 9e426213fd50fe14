import { runProcess } from './runProcess.js';

await runProcess({ servesApi: true });
