// Who has been chosen for a group, before it is sent.
import type { Additions, ListedPerson, RosterClass } from '@campus/contract/groups';

export interface Selection {
  people: Pick<ListedPerson, 'id' | 'displayName'>[];
  classes: Pick<RosterClass, 'id' | 'name' | 'studentCount'>[];
  /** Those that the roster knows. */
  memberNos: string[];
  /** What is still in the paste field: not checked yet, or not on the roster. */
  pasted: string;
}

export const NOBODY: Selection = { people: [], classes: [], memberNos: [], pasted: '' };

/** A class group takes no whole class, even one that was chosen before its type was. */
export const toAdditions = (selection: Selection, isClass: boolean): Additions => ({
  userIds: selection.people.map(person => person.id),
  classIds: isClass ? [] : selection.classes.map(listed => listed.id),
  memberNos: selection.memberNos,
});

export const includes = (items: { id: string }[], { id }: { id: string }): boolean =>
  items.some(item => item.id === id);

export const toggled = <Item extends { id: string }>(items: Item[], item: Item): Item[] =>
  includes(items, item) ? items.filter(({ id }) => id !== item.id) : [...items, item];
