// The words that schools' files use for the roster's columns and values, in English and Chinese.
import type { OrgKind } from '@campus/contract/conversations';
import type { MemberRole, Stage } from '@campus/contract/people';
import type { Listing } from '@campus/contract/roster';

export type Column = keyof Listing | 'givenName' | 'familyName';

/** Leaves only letters and digits, so `E-mail*` and `email` are one word. */
const plain = (words: string): string =>
  words
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

function dictionary<Meaning extends string>(
  spellings: Partial<Record<Meaning, string>>
): (words: string) => Meaning | undefined {
  const meanings = new Map(
    Object.entries<string | undefined>(spellings).flatMap(([meaning, list = '']) =>
      list.split(',').map(words => [plain(words), meaning as Meaning])
    )
  );
  return words => meanings.get(plain(words));
}

export const columnNamed = dictionary<Column>({
  memberNo: `member no, member number, member id, student no, student number, student id,
    student id number, staff no, staff number, staff id, employee no, employee number, employee id,
    student/staff number, student/staff no, student/staff id, student or staff number,
    matriculation number, matric no, registration number, reg no, roll no, roll number,
    学号, 工号, 学工号, 学号/工号, 工号/学号, 职工号, 教工号, 學號, 工號`,
  realName:
    'real name, full name, name, student name, staff name, legal name, 姓名, 真实姓名, 学生姓名',
  givenName: 'given name, given names, first name, forename, forenames, 名',
  familyName: 'family name, last name, surname, 姓, 姓氏',
  email: `email, email address, school email, university email, campus email, student email,
    邮箱, 电子邮箱, 电子邮件, 学校邮箱, 邮箱地址, 郵箱, 電子郵件, 電子郵箱`,
  role: 'role, member type, 身份, 角色, 人员类型, 人员类别, 身分',
  grade: 'grade, year of study, study year, 年级, 年級',
  major: 'major, 专业, 专业名称, 專業',
  stage: 'stage, study stage, study level, degree level, 培养层次, 学历层次, 层次, 阶段, 培養層次',
  classes: 'class, classes, class name, class group, 班级, 行政班, 行政班级, 班级名称, 班級',
  orgs: `orgs, org, organisations, organisation, organizations, organization,
    所属单位, 所属组织, 组织, 所屬單位`,
});

/** Headings that count only where the file has no clearer one for that column. */
export const columnHinted = dictionary<Column>({
  memberNo: 'id, id number, number, 编号',
  realName: '名字',
  email: 'mail, 邮件',
  grade: 'year',
  major: 'programme, program',
  stage: 'level, degree, 学历',
  orgs: 'college, faculty, department, unit, units, 学院, 院系, 部门, 单位',
});

export const roleNamed = dictionary<MemberRole>({
  student: 'student, students, 学生, 本科生, 研究生, 學生',
  staff: `staff, teacher, faculty, lecturer, professor, employee,
    教工, 教职工, 教师, 老师, 职工, 辅导员, 教職員, 教師`,
});

export const stageNamed = dictionary<Stage>({
  undergrad: "undergrad, undergraduate, bachelor, bachelor's, UG, BSc, BA, 本科, 本科生, 学士",
  master: "master, master's, MSc, MA, 硕士, 硕士生, 硕士研究生, 碩士",
  phd: 'PhD, doctoral, doctorate, doctor, 博士, 博士生, 博士研究生',
  staff: 'staff, teacher, faculty, 教工, 教职工, 教师, 职工, 教職員',
});

const KIND_WORDS: [OrgKind, RegExp][] = [
  ['club', /\b(club|society|association|union|team)\b|(社|社团|协会|学生会|俱乐部)$/i],
  ['company', /\b(company|ltd|inc|llc|gmbh|corp)\b|公司$/i],
  ['college', /\b(college|faculty|school of)\b|(学院|书院|學院)$/i],
];

/** What the preview offers before the admin chooses. */
export const likelyKind = (name: string): OrgKind =>
  KIND_WORDS.find(([, words]) => words.test(name))?.[0] ?? 'department';
