import { getAge } from '../dates/index.js';
import { listCaveats } from '../markers/index.js';
import { listCycleFacts, listProfileFacts } from './summaryFacts.js';
import { describeUnscoredResults, listResultRows } from './summaryRows.js';
import { formatDate } from './summaryText.js';

const SEX_LABELS = { female: 'Female', male: 'Male' };
const NOTES = {
  source:
    'Values were member-confirmed from lab reports and are shown as printed. Please check the original reports before acting on them. Everything else is self-reported.',
  defaultRange: '† Seedleaf’s default range, where no laboratory range applies.',
  unknownPhase: 'For a hormone drawn in an unknown phase, that range spans all phases.',
  trend:
    'Trends show up to six results, oldest first; cycle hormones only within one phase. Ranges and previous values are in the unit of the result.',
  caveat: 'Ranges may not apply in pregnancy, while breastfeeding or on hormonal medicine.',
  disclaimer:
    'Educational, AI-assisted wellness information. It is not diagnosis or treatment and does not replace professional care.',
};
const PARTNER_FACT = {
  label: 'Shared data',
  text: 'Only what this partner shares in Seedleaf. Please ask about their history and anything they take.',
};

/** `person.results` and `person.cycleHistory` are null when not shared. */
function buildPage(person, leadingFacts, today) {
  const { displayName, sexAtBirth, birthDate, results, cycleHistory, healthProfile } = person;
  const rows = results ? listResultRows(person) : [];
  const unscoredText = describeUnscoredResults(results ?? []);
  return {
    name: displayName ?? '',
    description: [SEX_LABELS[sexAtBirth], birthDate && `age ${getAge(birthDate, today)}`]
      .filter(Boolean)
      .join(', '),
    facts: [...leadingFacts, ...(cycleHistory ? listCycleFacts(cycleHistory) : [])],
    rows,
    emptyText: results ? 'No scored lab results yet.' : 'Lab results are not shared.',
    closingFacts: unscoredText ? [{ label: 'Not scored', text: unscoredText }] : [],
    notes: [
      listCaveats(healthProfile).length > 0 && NOTES.caveat,
      rows.some((row) => row.isDefaultRange) && NOTES.defaultRange,
      rows.some((row) => row.isDefaultRange && row.isPhaseUnknown) && NOTES.unknownPhase,
      rows.some((row) => row.trend) && NOTES.trend,
      NOTES.source,
      NOTES.disclaimer,
    ].filter(Boolean),
  };
}

export const hasSummaryPage = (partner) => Boolean(partner?.results || partner?.cycleHistory);

/**
 * The text of the visit summary, one page per person. `partner` is null or the output of
 * `selectSharedData`; one who shares neither markers nor cycle gets no page.
 */
export function buildVisitSummary({ user, results, cycleHistory, partner, today }) {
  const self = {
    ...user,
    results,
    cycleHistory: user.sexAtBirth === 'female' ? cycleHistory : null,
  };
  const pages = [buildPage(self, listProfileFacts(user.healthProfile, today), today)];
  if (hasSummaryPage(partner)) {
    pages.push(buildPage(partner, [PARTNER_FACT], today));
  }
  return { date: formatDate(today), pages };
}
