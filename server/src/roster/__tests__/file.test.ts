import { strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readRosterFile } from '../file';

const HEADINGS = 'memberNo,realName,email,role,grade,major,stage,class,orgs'.split(',');
const ROWS = [
  [
    '00731',
    '林晓梅',
    'lin@u.example',
    'student',
    '2',
    '历史',
    'undergrad',
    '历史 1',
    '文学院|Choir',
  ],
  ['731', '司马文博', 'sima@u.example', 'student', '1', 'Law', 'master', '', ''],
  ['T9', 'Ivo Marsh', 'ivo@u.example', 'staff', '', '', 'staff', '历史 1|Law 2', '文学院'],
];
const PEOPLE = [
  {
    memberNo: '00731',
    realName: '林晓梅',
    email: 'lin@u.example',
    role: 'student',
    grade: 2,
    major: '历史',
    stage: 'undergrad',
    classes: ['历史 1'],
    orgs: ['文学院', 'Choir'],
  },
  {
    memberNo: '731',
    realName: '司马文博',
    email: 'sima@u.example',
    role: 'student',
    grade: 1,
    major: 'Law',
    stage: 'master',
    classes: [],
    orgs: [],
  },
  {
    memberNo: 'T9',
    realName: 'Ivo Marsh',
    email: 'ivo@u.example',
    role: 'staff',
    grade: null,
    major: null,
    stage: 'staff',
    classes: ['历史 1', 'Law 2'],
    orgs: ['文学院'],
  },
];
const TABLE = [HEADINGS, ...ROWS];

const text = (rows: string[][], separator = ',', newline = '\n') =>
  rows.map(row => row.join(separator)).join(newline);
const workbook = (...sheets: unknown[][][]) =>
  writeXlsxFile(
    sheets.map((data, index) => ({ sheet: `Sheet ${index + 1}`, data })) as never,
    {
      dateFormat: 'mmm-yy',
    } as never
  ).toBuffer();
const read = (file: string | Uint8Array) =>
  readRosterFile(typeof file === 'string' ? Buffer.from(file) : file);
const peopleIn = async (file: string | Uint8Array) => {
  const { people, problems } = await read(file);
  expect(problems.examples).toEqual([]);
  return people.map(person => person.listing);
};
const problemsIn = async (file: string | Uint8Array) => (await read(file)).problems.examples;

const CHINESE = `学号/工号,姓名,电子邮箱,身份,年级,专业,培养层次,班级,所属单位
00731,林晓梅,lin@u.example,学生,大二,历史,本科,历史 1,文学院｜Choir
731,司马文博,sima@u.example,学生,1年级,Law,硕士,无,
T9,Ivo Marsh,ivo@u.example,教师,,,教工,历史 1|Law 2,文学院`;

const TYPED_BY_HAND = `Spring intake

Surname;First name;Student ID*;E-mail (school);ROLE;Year;Major;Level;Class;Organisations;Phone
林;晓梅;="00731"; LIN@U.example ;;Year 2;历史;Undergraduate; 历史  1 ;"文学院
Choir";555
;;;;
司马;文博;731;sima@u.example;Student;1.0;Law;Master's;N/A
Surname;First name;Student ID*;E-mail (school);ROLE;Year;Major;Level;Class;Organisations;Phone
Marsh;Ivo;t9;ivo@u.example;Teacher;-;;Staff;历史 1 | Law 2 |;文学院;`;

test.each<[string, () => string | Uint8Array | Promise<Uint8Array>]>([
  ['plain CSV', () => text(TABLE)],
  ['a BOM and CRLF', () => `\ufeff${text(TABLE, ',', '\r\n')}\r\n`],
  ['UTF-16 with tabs', () => iconv.encode(text(TABLE, '\t'), 'utf-16')],
  ['GBK with Chinese words', () => iconv.encode(CHINESE, 'gbk')],
  ['a title, blank rows, split names and loose typing', () => TYPED_BY_HAND],
  ['a workbook', () => workbook(TABLE)],
  [
    'a workbook with a cover sheet, a title and numeric cells',
    () =>
      workbook(
        [['Read me']],
        [
          ['Roster'],
          [],
          ...TABLE.map(row => row.map(cell => (/^[1-9]\d*$/.test(cell) ? +cell : cell))),
        ]
      ),
  ],
])('%s gives the same people', async (_name, save) => {
  expect(await peopleIn(await save())).toEqual(PEOPLE);
});

test('the clearest heading wins, and the others are listed as ignored', async () => {
  const file = await read(
    'ID,Email (home),Student no,Name,Email\n1,a@b.example,S1,Al,al@u.example'
  );
  expect(file.ignoredColumns).toEqual(['ID', 'Email (home)']);
  expect(file.people[0]?.listing).toEqual({
    memberNo: 'S1',
    realName: 'Al',
    email: 'al@u.example',
  });
});

test('bad rows are named by the row that a spreadsheet shows, and by cause', async () => {
  const file = `Title

number,name,email,role
1,Al,al@u.example
3.10204E+11,Bo,bo@u.example
3,Cy,
1,Di,di@u.example
5,Ed,AL@u.example
6,Fay,fay@u.example,visitor
7,Gil, Jr.,gil@u.example,staff
8,???,hu@u.example`;
  expect(await problemsIn(file)).toEqual([
    expect.stringMatching(/^Row 5: .*turned the number into 3\.10204E\+11/),
    'Row 6: It has no e-mail.',
    "Row 7: It repeats row 4's number, 1.",
    "Row 8: It repeats row 4's e-mail address, al@u.example.",
    'Row 9: The role is "visitor". The role must be student or staff.',
    expect.stringMatching(/^Row 10: It has more cells/),
    expect.stringMatching(/^Row 11: .*Save the file again as UTF-8/),
  ]);
});

test('what a workbook did to a long number or a class name is not read as meant', async () => {
  const file = await workbook([
    ['memberNo', 'realName', 'email', 'class'],
    [1234567890123456000, 'Al', 'al@u.example'],
    [310204000017, 'Bo', 'bo@u.example', { value: new Date('2024-01-01'), format: 'mmm-yy' }],
  ]);
  expect(await problemsIn(file)).toEqual([
    expect.stringMatching(/^Row 2: .*turned the number into 1\.23457e\+18/),
    expect.stringMatching(/^Row 3: .*"class" into a date/),
  ]);
});

test.each([
  ['memberNo,realName\n1,Al', 'no column headed e-mail'],
  ['name,email,student id,staff id\nAl,al@u.example,1,2', '"student id" and "staff id"'],
  ['memberNo,realName,email\n', 'lists nobody'],
])('%j is refused as a whole', async (file, cause) => {
  expect(await problemsIn(file)).toEqual([expect.stringContaining(cause)]);
});

test('two sheets of people are refused, so that neither is dropped unnoticed', async () => {
  expect(await problemsIn(await workbook(TABLE, TABLE))).toEqual([
    expect.stringContaining('"Sheet 1", "Sheet 2"'),
  ]);
});

test('plain ASCII reads as UTF-8, and so does a long file with one accent at its end', async () => {
  const rows = Array.from({ length: 10_000 }, (_, n) => `${n},Al Bo,a${n}@u.example\n`);
  const plain = `id,name,email\n${rows.join('')}`;
  expect((await read(plain)).encoding).toBe('utf-8');
  const { people } = await read(`${plain}X1,José Núñez,j@u.example`);
  expect(people.at(-1).listing.realName).toBe('José Núñez');
});

test('a chosen encoding overrules the detected one', async () => {
  const file = iconv.encode(CHINESE, 'gbk');
  expect((await readRosterFile(file)).encoding).toBe('gb18030');
  const misread = await readRosterFile(file, 'utf-8');
  expect(misread).toMatchObject({ encoding: 'utf-8', people: [], problems: { count: 1 } });
});

test.each<[string, () => string | Uint8Array | Promise<Uint8Array>, number, RegExp]>([
  ['an empty file', () => '', 422, /empty/],
  ['an open quote', () => 'id,name,email\n1,"Al,al@u.example\n2,Bo,b@u.example', 422, /^Row 2/],
  ['an .xls file', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 422, /\.xls file/],
  ['half a workbook', async () => (await workbook(TABLE)).subarray(0, 900), 422, /not a whole/],
  ['over 20 MB', () => Buffer.alloc(20 * 2 ** 20 + 1), 413, /20 MB/],
  ['over 100,000 rows', () => `id,name,email${'\n1,a,a@b'.repeat(100_001)}`, 413, /100,000 rows/],
  [
    'a sheet over 100,000 rows, before it is parsed',
    async () => {
      // No parser would take this sheet, so only the count can name the limit.
      const sheet = strToU8(`<worksheet><${'<row><c><v>1</v></c></row>'.repeat(100_100)}`);
      return zipSync({ ...unzipSync(await workbook(TABLE)), 'xl/worksheets/sheet1.xml': sheet });
    },
    413,
    /100,000 rows/,
  ],
  [
    'a small workbook that inflates',
    async () => {
      const parts = unzipSync(await workbook(TABLE));
      return zipSync(
        { ...parts, 'xl/styles.xml': strToU8(' '.repeat(101 * 2 ** 20)) },
        { level: 1 }
      );
    },
    413,
    /100 MB/,
  ],
])('%s gets a refusal that names the cause', async (_name, save, status, message) => {
  await expect(read(await save())).rejects.toMatchObject({
    status,
    message: expect.stringMatching(message),
  });
});
