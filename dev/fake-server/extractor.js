import { resultRowSchema } from '@seedleaf/domain';

const LOW_CONFIDENCE = 0.5;

const DEFAULT_READINGS = [
  { markerCode: 'FERRITIN', value: 30, unit: 'ng/mL' },
  { markerCode: 'TSH', value: 1.8, unit: 'mIU/L' },
];

/** Completes `{ markerCode, value, unit }` to a row as extraction returns it. */
export function createExtractedRow({ sourceBox = null, ...fields }) {
  const row = { printedName: fields.markerCode, confidence: 0.98, ...fields };
  return { ...resultRowSchema.parse(row), sourceBox };
}

/** An extractor that ignores its files and answers with the last `setExtraction` argument. */
export function createStubExtractor(switches = {}) {
  let extraction = null;
  return {
    /** Takes `{ collectedOn, rows }` to return, an error to throw, or null for the default rows. */
    setExtraction(nextExtraction) {
      extraction = nextExtraction;
    },

    async extract() {
      if (extraction instanceof Error) throw extraction;
      const { collectedOn = null, rows = DEFAULT_READINGS.map(createExtractedRow) } =
        extraction ?? {};
      const overrides = switches.hasLowConfidenceRows && { confidence: LOW_CONFIDENCE };
      return { collectedOn, rows: rows.map((row) => ({ ...row, ...overrides })) };
    },

    async close() {},
  };
}
