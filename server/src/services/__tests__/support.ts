import { randomUUID } from 'node:crypto';
import { serviceRoutes } from '@campus/contract/services';

export const CS3 = { grade: 3, major: 'CS', stage: 'undergrad' };
export const BOTH = ['grade:3', 'major:CS'];

export async function saveService(admin, name, { id = randomUUID(), ...more } = {}) {
  const body = {
    name,
    description: '',
    url: 'https://services.example/',
    serviceTags: [],
    targetTags: [],
    dueAt: null,
    ...more,
  };
  await admin.call(serviceRoutes.save, { params: { id }, body });
  return id;
}

export const rate = (member, id, useful) =>
  member.call(serviceRoutes.rate, { params: { id }, body: { useful } });
