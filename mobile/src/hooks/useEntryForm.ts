import { adminRoutes, entryForm, type EntryForm, type RosterEntry } from '@campus/contract/admin';
import type { MemberRole, Stage } from '@campus/contract/people';
import { splitNames } from '@campus/contract/roster';
import { useState } from 'react';
import { ApiError } from '@/lib/api-error';
import { newId } from '@/lib/ids';
import { confirm, toast } from '@/store/feedback.store';
import { write } from '@/store/writes.store';
import { useForm, type Form } from './useForm';

type Values = Record<
  'memberNo' | 'realName' | 'email' | 'grade' | 'major' | 'classes' | 'orgs',
  string
> & {
  role: MemberRole;
  stage: Stage | null;
};

const NAMES_UNKNOWN = 409;

const valuesOf = (entry: RosterEntry | undefined): Values => ({
  memberNo: entry?.memberNo ?? '',
  realName: entry?.realName ?? '',
  email: entry?.email ?? '',
  role: entry?.role ?? 'student',
  grade: String(entry?.grade ?? ''),
  major: entry?.major ?? '',
  stage: entry?.stage ?? null,
  classes: entry?.classes.join(' | ') ?? '',
  orgs: entry?.orgs.join(' | ') ?? '',
});

const toInput = (values: Values): EntryForm => ({
  ...values,
  grade: values.grade.trim() ? Number(values.grade) : null,
  major: values.major.trim() || null,
  classes: splitNames(values.classes),
  orgs: splitNames(values.orgs),
});

/** The form that changes a roster entry or, without one, adds it. */
export function useEntryForm(
  entry: RosterEntry | undefined,
  onSaved: () => void
): Form<Values, EntryForm> & { save: () => Promise<void> } {
  const [id] = useState(() => entry?.id ?? newId());
  const form = useForm(entryForm, valuesOf(entry), { toInput });

  async function send(body: EntryForm): Promise<void> {
    const options = {
      label: `Roster entry of ${body.realName}`,
      text: Object.values(form.values).filter(Boolean).join(', '),
      refresh: [adminRoutes.members],
    };
    const { queued } = await (entry
      ? write(adminRoutes.editEntry, { params: { id }, body }, options)
      : write(adminRoutes.addEntry, { body: { ...body, id } }, options));
    if (!queued) toast(`${body.realName} is saved`);
    onSaved();
  }

  const save = form.submit(async body => {
    try {
      await send(body);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== NAMES_UNKNOWN) throw error;
      const question = {
        title: 'Create what is missing?',
        message: error.message,
        action: 'Create',
      };
      if (!(await confirm(question))) throw error;
      await send({ ...body, createMissing: true });
    }
  });
  return { ...form, save };
}
