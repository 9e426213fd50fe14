import { ZipFile } from 'yazl';
import { convertToSnakeCase } from '../../infrastructure/letterCase.js';
import { formatCsv } from './csv.js';

const README_TEXT = `Your Seedleaf data

records.json  Every record, for use in other software.
csv/          The same records, one spreadsheet for each kind. A file is empty if you have no
              records of its kind. Text that begins with =, +, - or @ has an apostrophe in
              front, so that a spreadsheet doesn't run it as a formula.
reports/      Your lab reports, exactly as you uploaded them.

Dates are written year-month-day, and timestamps are in UTC.
These files are not encrypted, so keep them somewhere private.
`;

/**
 * Streams a ZIP of `records`, from `buildExportRecords`. `openReportFile(index)` resolves to a
 * Readable of `records.reportFiles[index]`. Only one is open at a time, so memory use is constant.
 */
export function createArchiveStream({ records, exportedAt, openReportFile }) {
  const zipFile = new ZipFile();
  const { outputStream } = zipFile;
  const addText = (path, text) => zipFile.addBuffer(Buffer.from(text), path, { mtime: exportedAt });

  // yazl forwards neither errors nor an early close between its inputs and its output.
  let inputStream;
  const abortArchive = (error) => outputStream.destroy(error);
  zipFile.on('error', abortArchive);
  outputStream.on('close', () => inputStream?.destroy());

  const json = JSON.stringify({ exportedAt, ...records }, null, 2);
  addText('README.txt', README_TEXT);
  addText('records.json', json);
  const jsonRecords = JSON.parse(json);
  for (const recordType of Object.keys(records)) {
    const csv = formatCsv([jsonRecords[recordType]].flat());
    addText(`csv/${convertToSnakeCase(recordType)}.csv`, csv);
  }

  // PDFs and images are compressed already.
  const fileOptions = { mtime: exportedAt, compress: false };
  records.reportFiles.forEach(({ archivePath }, index) => {
    zipFile.addReadStreamLazy(archivePath, fileOptions, (provideStream) => {
      openReportFile(index).then((stream) => {
        inputStream = stream.on('error', abortArchive);
        if (outputStream.destroyed) stream.destroy();
        else provideStream(null, stream);
      }, abortArchive);
    });
  });
  zipFile.end();
  return outputStream;
}
