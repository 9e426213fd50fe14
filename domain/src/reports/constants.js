export const REPORT_STATUSES = ['uploaded', 'reading', 'needs_confirm', 'confirmed', 'failed'];

/** Each limit applies to one report, summed over its files. */
export const MAX_REPORT_MEGABYTES = 20;
export const MAX_REPORT_BYTES = MAX_REPORT_MEGABYTES * 2 ** 20;
export const MAX_REPORT_PAGE_COUNT = 10;
export const MAX_REPORT_ROW_COUNT = 600;

export const REPORT_FILE_EXTENSIONS = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'image/heic': 'heic',
  'image/heic-sequence': 'heic',
  'image/heif': 'heic',
  'image/heif-sequence': 'heic',
};
