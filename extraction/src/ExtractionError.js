import { MAX_REPORT_MEGABYTES, MAX_REPORT_PAGE_COUNT } from '@seedleaf/domain';

const MESSAGES = {
  file_empty: 'This file is empty. Please download the report again and upload the new copy.',
  file_too_large: `This file is larger than ${MAX_REPORT_MEGABYTES} MB. Please choose a smaller one.`,
  file_unsupported:
    'This type of file is not supported. Please upload a PDF or a JPEG, PNG, HEIC or WebP image.',
  file_damaged:
    'This file is damaged or incomplete. Please download the report again and upload the new copy.',
  file_locked:
    'This PDF is locked with a password. Please upload an unlocked copy or screenshots of its pages.',
  too_many_pages: `This report has more than ${MAX_REPORT_PAGE_COUNT} pages. Please upload only the pages with results.`,
  too_many_pixels: 'This image has too many pixels to read. Please upload a smaller version.',
  unreadable:
    'We could not make out the text. Please take a sharper photo, in good light, with the page flat and filling the frame.',
  timeout: 'This report took too long to read. Please try fewer pages, or type the results in.',
  out_of_memory:
    'This file needs too much memory to read. Please try a smaller file or photos of its pages.',
};

/** A failure caused by the uploaded file. `message` is fit to show the member. */
export class ExtractionError extends Error {
  name = 'ExtractionError';

  constructor(code, { cause, pageNumber } = {}) {
    super(pageNumber ? `Page ${pageNumber}: ${MESSAGES[code]}` : MESSAGES[code], { cause });
    this.code = code;
    this.pageNumber = pageNumber;
  }
}
