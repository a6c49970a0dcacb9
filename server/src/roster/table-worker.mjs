// Turns a file's bytes into rows, on a thread of its own because that can take seconds.
// It is plain JavaScript so that Node runs it the same from source and from the built package.
import { parentPort, workerData } from 'node:worker_threads';

/** @type {import('./table').TableJob} */
const { bytes, encoding, encodings, maxRows, tooManyRows } = workerData;

const MAX_INFLATED_MB = 100;
const MAX_COLUMNS = 500;
// Above what any field allows, so a cell that is cut short is still refused.
const MAX_CELL_LENGTH = 10_000;
const CELLS_PER_BATCH = 5000;

const [ZIP, OLD_OFFICE] = ['504b0304', 'd0cf11e0'];

class Refused extends Error {
  constructor(status, message) {
    super(message);
    this.status = status;
  }
}

/** Gathers the rows that hold something, as JSON in batches for the server to take one by one. */
function openSheet(name) {
  const batches = [];
  let batch = [];
  let cellCount = 0;
  let rowCount = 0;
  let number = 0;
  return {
    nextNumber: () => number + 1,
    add(cells) {
      number += 1;
      if (!cells.some(cell => typeof cell !== 'string' || cell.trim())) return;
      if (++rowCount > maxRows) throw new Refused(413, tooManyRows);
      if (cells.length > MAX_COLUMNS) {
        throw new Refused(413, `A roster can have at most ${MAX_COLUMNS} columns.`);
      }
      batch.push({ number, cells: cells.map(cell => cell.slice?.(0, MAX_CELL_LENGTH) ?? cell) });
      if ((cellCount += cells.length) < CELLS_PER_BATCH) return;
      batches.push(JSON.stringify(batch));
      [batch, cellCount] = [[], 0];
    },
    close: () => ({ name, batches: [...batches, JSON.stringify(batch)] }),
  };
}

async function detectEncoding() {
  const { chardet } = await import('jschardet');
  const includeEncodings = [...encodings, 'ascii', 'utf-8-sig', 'utf-16-le', 'utf-16-be'];
  // All of it, since the first name beyond ASCII may stand in the last row.
  const found = chardet.detect(bytes, { includeEncodings, maxBytes: bytes.length }).encoding;
  if (!found) throw new Refused(422, 'This is not a CSV or .xlsx file. Save the roster as one.');
  return found.toLowerCase().replace(/^(ascii|utf-8-sig)$/, 'utf-8');
}

async function readText() {
  const { default: iconv } = await import('iconv-lite');
  const { default: Papa } = await import('papaparse');
  const used = encoding ?? (await detectEncoding());
  const text = iconv.decode(Buffer.from(bytes), used).replace(/\r\n?/g, '\n');
  const delimitersToGuess = [',', ';', '\t', '|'];
  const { meta } = Papa.parse(text, { delimitersToGuess, skipEmptyLines: 'greedy', preview: 1 });
  const sheet = openSheet('');
  Papa.parse(text, {
    delimiter: meta.delimiter,
    step({ data, errors }) {
      if (errors.some(error => error.type === 'Quotes')) {
        throw new Refused(
          422,
          `Row ${sheet.nextNumber()}: A quotation mark is stray or not closed.`
        );
      }
      sheet.add(data);
    },
  });
  return { encoding: used, sheets: [sheet.close()] };
}

// A spreadsheet keeps 15 digits, so a longer number is written as the spreadsheet shows it.
const parseNumber = stored =>
  Math.abs(stored) < 1e15 ? String(Number(stored)) : Number(stored).toExponential(5);

/** Parsing a long sheet takes many seconds, and counting its filled rows does not. */
function refuseLongSheets(parts) {
  for (const [name, part] of Object.entries(parts)) {
    if (!name.includes('worksheets/')) continue;
    const rows = new TextDecoder().decode(part).split('</row>');
    const filled = rows.filter(row => /<[vt]>[^<\s]/.test(row));
    if (filled.length > maxRows) throw new Refused(413, tooManyRows);
  }
}

async function readWorkbook() {
  const { unzipSync, zipSync } = await import('fflate');
  const { default: readXlsxFile } = await import('read-excel-file/node');
  // The workbook reader inflates without limit, so it gets a copy that is inflated already.
  let inflated = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      if ((inflated += originalSize) <= MAX_INFLATED_MB * 2 ** 20) return true;
      throw new Refused(
        413,
        `A workbook can unpack to at most ${MAX_INFLATED_MB} MB. Save it as CSV.`
      );
    },
  });
  refuseLongSheets(parts);
  const sheets = await readXlsxFile(Buffer.from(zipSync(parts, { level: 0 })), { parseNumber });
  return {
    encoding: null,
    sheets: sheets.map(({ sheet: name, data }) => {
      const sheet = openSheet(name);
      for (const row of data) {
        sheet.add(row.map(cell => (cell instanceof Date ? { isDate: true } : String(cell ?? ''))));
      }
      return sheet.close();
    }),
  };
}

async function readTable() {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === OLD_OFFICE) {
    throw new Refused(422, 'This is an .xls file, or it has a password. Save it as .xlsx or CSV.');
  }
  if (signature !== ZIP) return readText();
  return readWorkbook().catch(error => {
    if (error instanceof Refused) throw error;
    throw new Refused(422, 'This is not a whole .xlsx workbook. Save the roster as .xlsx or CSV.');
  });
}

try {
  parentPort.postMessage(await readTable());
} catch (error) {
  if (!(error instanceof Refused)) throw error;
  parentPort.postMessage({ status: error.status, message: error.message });
}
