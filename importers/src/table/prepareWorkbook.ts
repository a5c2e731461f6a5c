import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from 'fflate';

import { InputError } from '../errors';
import { MAX_UNZIPPED_SIZE_BYTES, MAX_UNZIPPED_SIZE_MB } from '../limits';

const XML_PATH = /\.(?:xml|rels)$/;
const ERROR_CELL_TYPE = /(<(?:\w+:)?c\b[^<>]*\st=)"e"/g;

/** fflate inflates an entry into a buffer of its declared size, so a false size allocates no more. */
function unzipXmlEntries(bytes: Uint8Array): Unzipped {
  let sizeBytes = 0;
  return unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!XML_PATH.test(name)) return false;
      sizeBytes += Math.max(size, originalSize);
      if (sizeBytes > MAX_UNZIPPED_SIZE_BYTES)
        throw new InputError('workbook_too_large', { max_size_mb: MAX_UNZIPPED_SIZE_MB });
      return true;
    },
  });
}

/**
 * Checks the unzipped size of an XLSX file, and returns it with each error cell as text, such as
 * `#N/A`. read-excel-file has no size limit and reads an error cell as empty.
 */
export function prepareWorkbook(bytes: Uint8Array): Uint8Array {
  const entries = unzipXmlEntries(bytes);
  let hasErrorCells = false;
  for (const [path, entry] of Object.entries(entries)) {
    const xml = strFromU8(entry);
    if (xml.search(ERROR_CELL_TYPE) < 0) continue;
    entries[path] = strToU8(xml.replace(ERROR_CELL_TYPE, '$1"str"'));
    hasErrorCells = true;
  }
  return hasErrorCells ? zipSync(entries, { level: 1 }) : bytes;
}
