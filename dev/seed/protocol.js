import { countDaysBetween, getToday, addMonths, getMonth, addDays } from '@seedleaf/domain';
import { expectSuccess } from '../../backend/testing/apiClient.js';
import {
  approvePlan,
  createCheck,
  getTodayProtocol,
  listQueueItems,
} from '../../backend/testing/protocols.js';
import { saveResults } from '../../backend/testing/results.js';

const MAX_CHECKED_DAY_COUNT = 28;
const TODAY_CHECK_COUNT = 3;

const saveHealthProfile = (member, profile) =>
  expectSuccess(member.put('/me/health-profile', profile));

/** A fixed pattern with some full days and some patchy ones. A low `skipInterval` skips more. */
function isChecked({ daysAgo, taskIndex, skipInterval }) {
  if (daysAgo === 0) return taskIndex % 2 === 0 && taskIndex < 2 * TODAY_CHECK_COUNT;
  return daysAgo % 4 === 1 || (daysAgo + taskIndex) % skipInterval !== 0;
}

/** Approves the member's open draft on the day after their last report, and follows it since. */
async function followPlan({ reviewer, today, runDaysAgo }, member, skipInterval) {
  const { reports } = await expectSuccess(member.get('/reports'));
  const findReport = ({ basedOnReportId }) => reports.find(({ id }) => id === basedOnReportId);
  const draft = (await listQueueItems(reviewer)).find(findReport);
  const confirmedOn = getToday(new Date(findReport(draft).confirmedAt), member.user.timeZone);
  const planAgeDays = Math.max(countDaysBetween(confirmedOn, today) - 1, 0);
  await runDaysAgo(planAgeDays, () =>
    expectSuccess(reviewer.post(`/review/protocols/${draft.id}/approve`, {})),
  );

  for (let daysAgo = Math.min(planAgeDays, MAX_CHECKED_DAY_COUNT); daysAgo >= 0; daysAgo -= 1) {
    await runDaysAgo(daysAgo, async () => {
      const plan = await getTodayProtocol(member);
      const tasks = plan.tasks.filter((_, taskIndex) =>
        isChecked({ daysAgo, taskIndex, skipInterval }),
      );
      await Promise.all(
        tasks.map(({ key }) => expectSuccess(member.put('/task-checks', createCheck(plan, key)))),
      );
    });
  }
}

/** Further fictional members, whose drafts wait in the review queue. */
function listWaitingMembers(today) {
  return [
    {
      sexAtBirth: 'female',
      age: 37,
      daysAgo: 3,
      healthProfile: {
        conceptionStage: 'trying',
        tryingSince: getMonth(addMonths(today, -8)),
        diet: 'vegetarian',
        otherMedicines: 'Cetirizine in summer',
      },
      approvedValues: { VITAMIN_D: 16, FERRITIN: 24, VITAMIN_B12: 340, TSH: 3.4 },
      values: { VITAMIN_D: 27, FERRITIN: 52, VITAMIN_B12: 262, TSH: 5.6, AMH: 1.8 },
    },
    {
      sexAtBirth: 'male',
      age: 41,
      daysAgo: 2,
      healthProfile: { allergies: ['nuts'] },
      values: { SPERM_CONCENTRATION: 12, SPERM_MOTILITY_TOTAL: 48, HBA1C: 5.9, VITAMIN_D: 34 },
    },
    {
      sexAtBirth: 'female',
      age: 29,
      daysAgo: 1,
      healthProfile: {},
      values: { TSH: 14.2, FREE_T4: 0.8, FERRITIN: 61, FOLATE: 9.5 },
    },
  ];
}

async function seedWaitingMember({ server, reviewer, today, runDaysAgo }, fields) {
  const { sexAtBirth, age, daysAgo, healthProfile, approvedValues, values } = fields;
  const member = await server.createMember({
    sexAtBirth,
    birthDate: addMonths(today, -12 * age - 6),
  });
  await saveHealthProfile(member, healthProfile);
  if (approvedValues) {
    await runDaysAgo(100, () =>
      approvePlan({ member, reviewer }, approvedValues, addDays(today, -103)),
    );
  }
  await runDaysAgo(daysAgo, () => saveResults(member, addDays(today, -daysAgo - 3), values));
}

export async function seedProtocol(seed) {
  const { woman, man, today } = seed;
  const healthProfile = {
    conceptionStage: 'trying',
    tryingSince: getMonth(addMonths(today, -4)),
    diet: 'omnivore',
  };
  await saveHealthProfile(woman, { ...healthProfile, supplements: ['folic_acid', 'vitamin_d'] });
  await saveHealthProfile(man, healthProfile);
  await followPlan(seed, woman, 6);
  await followPlan(seed, man, 3);
  for (const fields of listWaitingMembers(today)) await seedWaitingMember(seed, fields);
}
