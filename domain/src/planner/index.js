export { CYCLE_VISIT_KINDS } from './cycleWindows.js';
export { buildDismissals, buildTestPlan } from './testPlan.js';
export { isSemenMarker } from './testRules.js';
export { buildVisitSummary } from './visitSummary.js';
