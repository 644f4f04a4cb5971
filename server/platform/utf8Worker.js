// Runs in a worker thread, which loads plain JavaScript only.
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

/** Excel saves "CSV" as Windows-1252 and "Unicode text" as UTF-16. A file's only £ may be in its last row. */
const SPREADSHEET_TEXT = {
  includeEncodings: ['utf-8', 'utf-16', 'cp1252'],
  maxBytes: Number.MAX_SAFE_INTEGER,
};

/** @type {(bytes: Uint8Array) => Uint8Array} */
export default ({ buffer, byteOffset, length }) => {
  const bytes = Buffer.from(buffer, byteOffset, length);
  const { encoding } = chardet.detect(bytes, SPREADSHEET_TEXT);
  return new TextEncoder().encode(iconv.decode(bytes, encoding ?? 'utf-8'));
};
