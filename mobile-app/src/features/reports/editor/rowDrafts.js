// A draft is `{ key, row, originalRow, isRemoved }`. `originalRow` is null for an added row. A
// removed draft stays in the list until the report is saved, so that the removal can be undone.
import { isRowEdited, listDuplicateMarkerCodes, listRowFlags } from '@seedleaf/domain';

const SECTIONS = ['flagged', 'added', 'markers', 'other'];

export function createDrafts(rows) {
  return rows.map((row, key) => ({ key, row, originalRow: row, isRemoved: false }));
}

/** Leaves every other draft identical, so that its memoised card does not render again. */
function updateDrafts(drafts, isTarget, changes) {
  return drafts.map((draft) => (isTarget(draft) ? { ...draft, ...changes } : draft));
}

export function reduceDrafts(drafts, { type, key, row }) {
  const hasKey = (draft) => draft.key === key;
  switch (type) {
    case 'add':
      return [...drafts, { key: drafts.length, row, originalRow: null, isRemoved: false }];
    case 'edit':
      return updateDrafts(drafts, hasKey, { row });
    case 'remove':
    case 'restore':
      return updateDrafts(drafts, hasKey, { isRemoved: type === 'remove' });
    case 'removeDuplicates': {
      const { markerCode } = drafts[key].row;
      const isDuplicate = (draft) => !hasKey(draft) && draft.row.markerCode === markerCode;
      return updateDrafts(drafts, isDuplicate, { isRemoved: true });
    }
    default:
      throw new Error(`Unknown draft action type "${type}"`);
  }
}

export function listKeptRows(drafts) {
  return drafts.filter(({ isRemoved }) => !isRemoved).map(({ row }) => row);
}

export function hasDraftChanges(drafts) {
  return drafts.some(({ row, originalRow, isRemoved }) => isRemoved || row !== originalRow);
}

export function isDraftEdited({ row, originalRow }) {
  return originalRow !== null && isRowEdited(row, originalRow);
}

/**
 * Flattens `drafts` to list items: a `{ key, section }` heading, then a
 * `{ key, draft, isDuplicate }` for each of that section's drafts.
 */
export function buildListItems(drafts, sexAtBirth) {
  const duplicateCodes = listDuplicateMarkerCodes(listKeptRows(drafts));
  // Sections ignore removals and corrections, so that a row stays in place once it is settled.
  const repeatedCodes = listDuplicateMarkerCodes(drafts.map(({ row }) => row));
  const getRepeatIndex = ({ row }) => repeatedCodes.indexOf(row.markerCode);

  function getSection({ row, originalRow }) {
    if (row.markerCode === null) return originalRow ? 'other' : 'added';
    if (repeatedCodes.includes(row.markerCode)) return 'flagged';
    if (!originalRow) return 'added';
    return listRowFlags(originalRow, { sexAtBirth }).length > 0 ? 'flagged' : 'markers';
  }

  return SECTIONS.flatMap((section) => {
    const items = drafts
      .filter((draft) => getSection(draft) === section)
      .sort((a, b) => getRepeatIndex(b) - getRepeatIndex(a))
      .map((draft) => ({
        key: String(draft.key),
        draft,
        isDuplicate: duplicateCodes.includes(draft.row.markerCode),
      }));
    return items.length > 0 ? [{ key: section, section }, ...items] : [];
  });
}
