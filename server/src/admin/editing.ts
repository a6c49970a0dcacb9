// Adding and changing one roster entry, by the same rules as an import.
import type { EntryForm } from '@campus/contract/admin';
import { MAX_GROUP_MEMBERS } from '@campus/contract/conversations';
import { announceAccountChange } from '../accounts/profile';
import type { Member } from '../accounts/sessions';
import type { Tx } from '../db/writer';
import { invalid, Refusal } from '../http/refusal';
import { addClass, addUnit, readCatalogue, type Catalogue } from '../roster/catalogue';
import { selectEntries, type EntryRow } from '../roster/entries';
import { classTooLarge } from '../roster/plan';
import { saveListings } from '../roster/save';
import { likelyKind } from '../roster/spellings';

async function refuseTakenNumber(tx: Tx, schoolId: string, memberNo: string): Promise<void> {
  const holder = await selectEntries(tx.db, schoolId)
    .where('memberNo', '=', memberNo)
    .executeTakeFirst();
  if (holder) throw invalid(`${holder.realName} already has this number.`, 'memberNo');
}

async function createNamed(
  tx: Tx,
  catalogue: Catalogue,
  { classes = [], orgs = [], createMissing }: EntryForm,
  ownerId: string
): Promise<void> {
  const missing = [
    ...classes.filter(name => !catalogue.classes.idOf(name)).map(name => `class "${name}"`),
    ...orgs.filter(name => !catalogue.units.idOf(name)).map(name => `organisation "${name}"`),
  ];
  if (missing.length && !createMissing) {
    throw new Refusal(409, `The roster has no ${missing.join(' and no ')} yet.`);
  }
  for (const name of classes) await addClass(tx, catalogue, name, ownerId);
  for (const name of orgs) await addUnit(tx, catalogue, { name, kind: likelyKind(name) }, ownerId);
}

async function save(tx: Tx, admin: Member, id: string, form: EntryForm): Promise<void> {
  const catalogue = await readCatalogue(tx.db, admin.schoolId);
  await createNamed(tx, catalogue, form, admin.id);
  await saveListings(tx, catalogue, [{ ...form, id }]);
  for (const name of form.classes ?? []) {
    const { people } = await tx.db
      .selectFrom('group_places')
      .select(eb => eb.fn.countAll<number>().as('people'))
      .where('conversationId', '=', catalogue.classes.idOf(name)!)
      .executeTakeFirstOrThrow();
    if (people > MAX_GROUP_MEMBERS) throw invalid(classTooLarge(name, people), 'classes');
  }
}

/** A second call with the same id changes nothing. */
export async function addEntry(tx: Tx, admin: Member, id: string, form: EntryForm): Promise<void> {
  const earlier = await tx.db
    .selectFrom('roster_entries')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (earlier) return;
  await refuseTakenNumber(tx, admin.schoolId, form.memberNo);
  await save(tx, admin, id, form);
}

export async function editEntry(
  tx: Tx,
  admin: Member,
  entry: EntryRow,
  form: EntryForm
): Promise<void> {
  const { memberNo } = form;
  if (memberNo !== entry.memberNo) {
    await refuseTakenNumber(tx, admin.schoolId, memberNo);
    await tx.db
      .updateTable('roster_entries')
      .set({ memberNo })
      .where('id', '=', entry.id)
      .execute();
    if (entry.userId) announceAccountChange(tx, [entry.userId]);
  }
  await save(tx, admin, entry.id, form);
}
