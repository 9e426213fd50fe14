import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  buildVisitSummary,
  HEALTH_PROFILE_LISTS,
  listMarkersForSex,
  MAX_HEALTH_TEXT_LENGTH,
  selectSharedData,
} from '@seedleaf/domain';
import { createCycleHistory } from '../../../../domain/testing/cycles.js';
import { createPlannerInput } from '../../../../domain/testing/planner.js';
import { readPdfPages } from '../../../testing/pdfText.js';
import { renderVisitSummary } from './pdf/renderVisitSummary.js';

const CYCLE_HISTORY = createCycleHistory('2026-10-07', [30, 31, 29]);

async function renderPages(fields, paperSize = 'a4') {
  const summary = buildVisitSummary(createPlannerInput(fields));
  return readPdfPages(await renderVisitSummary(summary, paperSize));
}

function createLongestProfile() {
  const freeText = 'Examplemedicine 125 µg daily, '.repeat(20).slice(0, MAX_HEALTH_TEXT_LENGTH - 5);
  const entries = Object.entries(HEALTH_PROFILE_LISTS).flatMap(([name, { labels, textField }]) => [
    [name, Object.keys(labels)],
    [textField, `${freeText} LAST`],
  ]);
  return Object.fromEntries(entries);
}

describe('visit summary PDF', () => {
  it('shows the profile, the cycle and each latest result as printed, attention first', async () => {
    const [page, ...otherPages] = await renderPages({
      displayName: 'Zoë Łukasiewicz-Nguyễn',
      cycleHistory: CYCLE_HISTORY,
      healthProfile: {
        conceptionStage: 'trying',
        tryingSince: '2026-05',
        medicines: ['metformin'],
        otherAllergies: 'Penicillin',
      },
      rows: [
        { markerCode: 'TSH', value: 2.15, unit: 'µIU/mL', labRefLow: 0.27, labRefHigh: 4.2 },
        { markerCode: 'FOLATE', value: '>45', unit: 'nmol/L', labRefLow: 8.83 },
        { markerCode: 'HBA1C', value: 33, unit: 'mmol/mol', labRefLow: 20, labRefHigh: 41 },
        { markerCode: 'VITAMIN_D', value: 12, measuredOn: '2026-06-01' },
        {
          markerCode: 'VITAMIN_D',
          value: 41,
          unit: 'nmol/L',
          labRefLow: 50,
          labRefHigh: 200,
          labName: 'Laboratoire Émile',
        },
        { markerCode: 'HS_CRP', value: 0.9, unit: 'xyz' },
      ],
    });
    assert.deepEqual(otherPages, []);
    for (const expectedText of [
      'Zoë Łukasiewicz-Nguyễn',
      'Female, age 32',
      '8 months, since May 2026',
      'Metformin',
      'Penicillin',
      'Mean 30 days over 3 cycles · Shortest 29, longest 31 days',
      'Vitamin D 41 nmol/L 50 – 200 Low was 30 14 Dec 2026 8 Laboratoire Émile',
      'TSH 2.15 µIU/mL 0.27 – 4.2',
      'Folate >45 nmol/L ≥ 8.83',
      'HbA1c 33 mmol/mol 20 – 41',
      'hs-CRP: 0.9 xyz (14 Dec 2026)',
      'member-confirmed from lab reports',
      'not diagnosis or treatment',
    ]) {
      assert.ok(page.includes(expectedText), `"${expectedText}" is missing from:\n${page}`);
    }
    assert.ok(page.indexOf('Vitamin D') < page.indexOf('TSH'));
  });

  it('does not call an upper limit high, and leads the in-range results with a referral', async () => {
    const [page] = await renderPages({
      rows: [
        { markerCode: 'HS_CRP', value: '<5' },
        { markerCode: 'TSH', value: 2 },
        { markerCode: 'FERRITIN', value: 12, labRefLow: 10 },
      ],
    });
    assert.match(page, /hs-CRP <5 mg\/L ≤ 3 † Unclear .* Within range \(2\) Ferritin 12/);
  });

  for (const [sexAtBirth, paperSize] of [
    ['female', 'a4'],
    ['male', 'letter'],
  ]) {
    it(`fits every ${sexAtBirth} marker and the longest profile on one ${paperSize} page`, async () => {
      const markers = listMarkersForSex(sexAtBirth);
      const rows = markers.map(({ code }) => ({
        markerCode: code,
        value: 8,
        labName: 'W'.repeat(100),
      }));
      const person = { sexAtBirth, rows, displayName: 'W'.repeat(60), cycleHistory: CYCLE_HISTORY };
      const pages = await renderPages(
        { ...person, healthProfile: createLongestProfile() },
        paperSize,
      );
      assert.equal(pages.length, 1);
      for (const { name } of markers) assert.ok(pages[0].includes(`${name} 8`), name);
      assert.equal(pages[0].match(/Examplemedicine 125 µg da LAST/g).length, 4);
    });
  }

  it('marks text in a script that the font lacks, and drops emoji', async () => {
    const healthProfile = { otherMedicines: 'Тироксин 💊 50 µg, 葉酸 錠 5 mg' };
    const [page] = await renderPages({ displayName: 'مريم 李', healthProfile });
    assert.match(page, /Name: _+/);
    assert.ok(page.includes('Тироксин 50 µg, [?] 5 mg'));
    assert.ok(page.includes('[?] stands for text'));
    assert.ok(page.includes('No scored lab results yet'));
  });

  it('gives the partner a page with only what they share', async () => {
    const { user, ...records } = createPlannerInput({
      cycleHistory: CYCLE_HISTORY,
      healthProfile: { conceptionStage: 'pregnant', medicines: ['metformin'] },
      rows: [
        { markerCode: 'FSH', value: 6.25 },
        { markerCode: null, printedName: 'hCG', value: 900, unit: 'IU/L' },
      ],
    });
    async function renderPartnerPage(settings) {
      const partner = selectSharedData({ ...user, ...records }, settings);
      return (await renderPages({ sexAtBirth: 'male', partner }))[1];
    }
    assert.equal(await renderPartnerPage({ shareProtocol: true }), undefined);
    const markersPage = await renderPartnerPage({ shareMarkers: true });
    assert.match(markersPage, /spans all phases.*FSH 6\.25/);
    assert.doesNotMatch(markersPage, /cycle|period|pregnan|metformin|hCG/i);
    const cyclePage = await renderPartnerPage({ shareCycle: true });
    assert.match(cyclePage, /Mean 30 days/);
    assert.doesNotMatch(cyclePage, /FSH|age 32|pregnan|metformin/i);
  });
});
