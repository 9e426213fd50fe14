import { stringify } from 'csv-stringify/sync';

const isObject = (value) => typeof value === 'object' && value !== null;

/** `[column, cell]` pairs. A nested object gives columns such as `referenceRange.low`. */
function listCells(record, prefix = '') {
  return Object.entries(record).flatMap(([key, value]) => {
    const column = prefix + key;
    if (Array.isArray(value)) {
      return [[column, value.some(isObject) ? JSON.stringify(value) : value.join(', ')]];
    }
    return isObject(value) ? listCells(value, `${column}.`) : [[column, value]];
  });
}

/** Formats JSON `records` for a spreadsheet, which needs the BOM to read them as UTF-8. */
export function formatCsv(records) {
  const rows = records.map((record) => new Map(listCells(record)));
  const keys = [...new Set(rows.flatMap((row) => [...row.keys()]))];
  // An object that is null in some records needs no column beside those of its fields.
  const columns = keys.filter((key) => !keys.some((other) => other.startsWith(`${key}.`)));
  return stringify([columns, ...rows.map((row) => columns.map((column) => row.get(column)))], {
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
    cast: { boolean: String },
  });
}
