import { createFacts } from '../facts.js';
import { CLAIM_PATTERN, NEVER_ADVISED } from './neverAdvised.js';
import { NUTRIENTS } from './nutrients.js';
import { getInstructionText, getTaskDoses, listTaskContraindications } from './taskAnalysis.js';

const MIN_FOLIC_ACID_MICROGRAMS = 400;
const MAX_DAILY_TASK_COUNT = 9;
const MULTIPLE_DOSE_PATTERN =
  /\b(twice|times|double|bd|bid|tds|tid|(each|every) meal|morning and|(two|three|four|[2-9]) (\w+ )?(tablets|capsules|pills|doses))\b|\d ?[x×]|[x×] ?\d/i;

/** True for a reviewer's supplement task whose daily amount cannot be read from its text. */
function hasUncheckedDose(task, text) {
  if (task.origin === 'rule') return false;
  const amounts = Object.values(getTaskDoses(task));
  if (amounts.length === 0) return task.pillar === 'supplements';
  return amounts.includes(0) || MULTIPLE_DOSE_PATTERN.test(text);
}

function listTaskWarnings(task, facts) {
  const text = getInstructionText(task);
  const createWarning = (code, message) => ({ key: `${code}:${task.key}`, message });
  return [
    ...listTaskContraindications(task, facts).map(({ key, reason }) => ({ key, message: reason })),
    ...NEVER_ADVISED.filter(({ pattern }) => pattern.test(text)).map(({ code, topic }) =>
      createWarning(code, `Seedleaf never advises ${topic}.`),
    ),
    CLAIM_PATTERN.test(text) &&
      createWarning('claim', 'The wording may read as a diagnosis or a promise of pregnancy.'),
    hasUncheckedDose(task, text) &&
      createWarning(
        'unchecked_dose',
        'Seedleaf can’t check this supplement’s daily amount against an upper limit.',
      ),
  ]
    .filter(Boolean)
    .map((warning) => ({ ...warning, taskKeys: [task.key] }));
}

function listUpperLimitWarnings(tasks) {
  const taskDoses = tasks.map((task) => ({ key: task.key, doses: getTaskDoses(task) }));
  return Object.entries(NUTRIENTS).flatMap(([code, { name, unit, upperLimit }]) => {
    const contributions = taskDoses.filter(({ doses }) => doses[code] > 0);
    const total = contributions.reduce((sum, { doses }) => sum + doses[code], 0);
    if (upperLimit === null || total <= upperLimit) return [];
    const formatAmount = (amount) => `${amount.toLocaleString('en-GB')} ${unit}`;
    return {
      key: `upper_limit:${code}:${total}`,
      message: `${name} adds up to ${formatAmount(total)}, above the daily upper limit of ${formatAmount(upperLimit)}.`,
      taskKeys: contributions.map(({ key }) => key),
    };
  });
}

function listPlanWarnings(tasks, facts) {
  const dailyTasks = tasks.filter(({ frequency }) => frequency === 'daily');
  const hasFolicAcid = dailyTasks.some(
    (task) => getTaskDoses(task).folic_acid >= MIN_FOLIC_ACID_MICROGRAMS,
  );
  return [
    facts.isFemale &&
      !hasFolicAcid && {
        key: 'missing_folic_acid',
        message: `Every woman’s plan should have at least ${MIN_FOLIC_ACID_MICROGRAMS} µg of folic acid daily, and this one doesn’t.`,
      },
    dailyTasks.length > MAX_DAILY_TASK_COUNT && {
      key: 'too_many_tasks',
      message: `This plan has ${dailyTasks.length} daily tasks. Few people keep up more than ${MAX_DAILY_TASK_COUNT}.`,
    },
  ]
    .filter(Boolean)
    .map((warning) => ({ ...warning, taskKeys: [] }));
}

/** Returns `{ key, message, taskKeys }` for each safety rule that `tasks` break for `basis`. */
export function listSafetyWarnings(tasks, basis) {
  const facts = createFacts(basis);
  return [
    ...listUpperLimitWarnings(tasks),
    ...tasks.flatMap((task) => listTaskWarnings(task, facts)),
    ...listPlanWarnings(tasks, facts),
  ];
}
