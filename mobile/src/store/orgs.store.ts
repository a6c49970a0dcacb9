// Changes to organisation accounts. Each shows at once, and goes back if the server refuses it.
import { orgRoutes, type Branding, type Org, type OrgRole } from '@campus/contract/orgs';
import { discardImage, type LocalImage } from '@/services/image.service';
import { patchQuery } from './query.store';
import { write } from './writes.store';

export const ORG_QUERIES = [
  orgRoutes.get,
  orgRoutes.list,
  orgRoutes.mine,
  orgRoutes.recommended,
  orgRoutes.roles,
];

type Saving = Promise<{ queued: boolean }>;

const show = (id: string, changes: Partial<Org>): void =>
  patchQuery(orgRoutes.get, ({ org }) => ({ org: org.id === id ? { ...org, ...changes } : org }));

async function showWhileSaving(org: Org, changes: Partial<Org>, saving: Saving): Saving {
  show(org.id, changes);
  try {
    return await saving;
  } catch (refusal) {
    show(org.id, org);
    throw refusal;
  }
}

export const setFollowing = (org: Org, following: boolean): Saving =>
  showWhileSaving(
    org,
    { following, followers: org.followers + (following ? 1 : -1) },
    write(
      orgRoutes.follow,
      { params: { id: org.id }, body: { following } },
      { label: `${following ? 'Follow' : 'Unfollow'} ${org.name}`, refresh: ORG_QUERIES }
    )
  );

export const configureOrg = (
  org: Org,
  body: Partial<Branding & { forcing: boolean }>,
  images?: LocalImage[]
): Saving =>
  showWhileSaving(
    org,
    body,
    write(
      orgRoutes.configure,
      { params: { id: org.id }, body },
      { label: `Settings of ${org.name}`, text: body.intro, images, refresh: ORG_QUERIES }
    )
  );

export async function setBanner(org: Org, image: LocalImage): Promise<void> {
  try {
    await configureOrg(org, { bannerUrl: image.uri }, [image]);
  } catch (refusal) {
    await discardImage(image);
    throw refusal;
  }
}

/** With `null`, takes the role away. */
export function setOrgRole(org: Org, userId: string, role: OrgRole | null): Saving {
  const params = { id: org.id, userId };
  const options = { label: `A role in ${org.name}`, refresh: ORG_QUERIES };
  return role
    ? write(orgRoutes.setRole, { params, body: { role } }, options)
    : write(orgRoutes.removeRole, { params }, options);
}
