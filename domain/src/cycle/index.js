export { applyCycleWrite, findCycleWriteError, getLastPeriodDay } from './cycleLog.js';
export { DEFAULT_CYCLE_LENGTH, getCycleStatistics, listCycles } from './cycleStatistics.js';
export { getCycleStatus } from './cycleStatus.js';
export { getCycleTiming } from './cycleTiming.js';
export * from './prediction.js';
export * from './writeResolution.js';
