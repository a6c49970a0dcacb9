import type { ListedPerson } from '@campus/contract/groups';

/** "Student · CS · CS 2024-1": what tells two people of one name apart. */
export const describePerson = ({ role, major, className }: ListedPerson): string =>
  [role === 'staff' ? 'Staff' : 'Student', major, className].filter(Boolean).join(' · ');
