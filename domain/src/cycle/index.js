export { applyCycleWrite, findCycleWriteError, getLastPeriodDay } from './cycleLog.js';
export { getCycleStatistics, listCycles } from './cycleStatistics.js';
export { getCycleStatus } from './cycleStatus.js';
export { getCycleTiming } from './cycleTiming.js';
export * from './prediction.js';
export * from './writeResolution.js';
