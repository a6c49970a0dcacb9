import { conversationRoutes } from '@campus/contract/conversations';
import { groupRoutes } from '@campus/contract/groups';
import type { Page } from '@playwright/test';
import {
  addClass,
  addEntries,
  addPeople,
  create,
  info,
  rolesIn,
  suspend,
} from '../server/src/groups/__tests__/support';
import { expect, expectAccessible, signIn, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

async function press(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).click();
}

test('New chat tells namesakes apart and opens the chat, by keyboard', async ({
  campus,
  openAs,
}) => {
  const me = await campus.addMember('Ann');
  await campus.addMember('李伟', { role: 'staff', major: 'Physics' });
  const student = await campus.addMember('李伟', { major: 'CS' });
  await campus.addMember('Bo Zhang');
  await addClass(campus, 'CS 2024-1', null, [student.entryId]);
  const page = await openAs(me);
  await press(page, 'New chat');
  await expect(button(page, /Bo Zhang/)).toBeVisible();
  await expectAccessible(page);

  const search = page.getByRole('searchbox', { name: 'Search by name' });
  await search.fill('nobody');
  await expect(shown(page, 'Nobody by that name')).toBeVisible();
  await search.fill('伟');
  await expect(button(page, /李伟.*Staff · Physics/)).toBeVisible();
  await button(page, /李伟.*Student · CS · CS 2024-1/).press('Enter');
  await page.getByRole('textbox', { name: 'Message' }).fill('你好');
  await page.keyboard.press('Enter');

  await expect
    .poll(async () => (await student.call(conversationRoutes.list)).conversations)
    .toContainEqual(expect.objectContaining({ title: 'Ann', unread: 1 }));
  await press(page, 'Back');
  await expect(heading(page, 'Messages')).toBeVisible();
});

test('a teacher makes a group of people, a class and pasted numbers', async ({
  campus,
  openAs,
}) => {
  const [teacher, bo, cy] = await addPeople(campus, 'Dr Ada', 'Bo', 'Cy');
  await addEntries(campus, ['0012345', '0012346']);
  await addClass(campus, 'CS-1', null, [cy.entryId]);
  const page = await openAs(teacher, { permissions: ['clipboard-read', 'clipboard-write'] });
  await press(page, 'New', 'New group');
  await page.getByLabel('Group name').fill('Algorithms');
  await press(page, 'Choose people');
  await page.getByRole('checkbox', { name: /Bo/ }).press('Space');
  await expectAccessible(page);
  await press(page, 'Done (1)', 'Add a whole class');
  await page.getByRole('checkbox', { name: /CS-1/ }).click();
  await press(page, 'Done (1)', 'Paste member numbers');
  const numbers = page.getByLabel('Student or staff numbers');
  await numbers.fill('0012345，\n\n12346\t0012345');
  await press(page, 'Check 2 numbers');
  await expect(shown(page, /Not on the roster, or suspended: 12346/)).toBeVisible();
  await expect(numbers).toHaveValue('12346');
  await expectAccessible(page);
  await numbers.fill('0012346');
  await press(page, 'Check 1 number');
  await expect(button(page, 'Remove 2 member numbers')).toBeVisible();

  await page.reload();
  await expect(page.getByLabel('Group name')).toHaveValue('Algorithms');
  await expectAccessible(page);
  await press(page, 'Create group');
  await expect(page.getByRole('img', { name: 'QR code to join Algorithms' })).toBeVisible();
  await expect(shown(page, /2 people have not verified yet/)).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Copy link', 'Open chat');
  await expect(shown(page, 'Course group · 3 members')).toBeVisible();

  const [{ id }] = (await bo.call(conversationRoutes.list)).conversations;
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe((await info(bo, id)).joinUrl);
  expect(await rolesIn(bo, id)).toEqual(['Dr Ada:owner', 'Bo:member', 'Cy:member']);
});

test('a link survives signing in, and shows the group before joining', async ({
  campus,
  openProfile,
}) => {
  const [ann, bo] = await addPeople(campus, 'Ann', 'Bo');
  const group = await create(ann);
  const page = await openProfile(group.joinUrl!);
  await signIn(page, bo.email);
  await expect(shown(page, 'Run by Ann')).toBeVisible();
  await expectAccessible(page);
  expect(await rolesIn(ann, group.id)).toEqual(['Ann:owner']);

  await press(page, 'Join group');
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  expect(await rolesIn(ann, group.id)).toEqual(['Ann:owner', 'Bo:member']);

  await ann.call(groupRoutes.replaceCode, { params: { id: group.id } });
  await page.goto(group.joinUrl!);
  await expect(shown(page, /may have been replaced/)).toBeVisible();
});

test('an owner runs a group from Group info, hands it over and leaves', async ({
  campus,
  openAs,
}) => {
  const [ann, bo, cy] = await addPeople(campus, 'Ann', 'Bo', 'Cy', 'Di');
  const { id, joinUrl } = await create(ann, { userIds: [bo.id, cy.id] });
  const [page, removed] = [await openAs(ann), await openAs(cy)];
  await removed.goto(`/group/${id}`);
  await page.goto(`/conversation/${id}`);
  await press(page, 'Conversation options', 'Group info');
  await expect(button(page, /^Bo/)).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Rename');
  await page.getByLabel('Group name').fill('Data Structures');
  await page.keyboard.press('Enter');
  await expect(shown(removed, 'Data Structures')).toBeVisible();
  await press(page, 'Mute', 'For 1 hour', /^Unmute/, /^Bo/, /^Make admin/);
  await expect(button(page, /^Bo.*Admin/)).toBeVisible();
  await press(page, /^Cy/, 'Remove from group', 'Remove');
  await expect(shown(removed, /not open to you/)).toBeVisible();

  await press(page, 'Add members', 'Choose people');
  await page.getByRole('checkbox', { name: /Di/ }).click();
  await press(page, 'Done (1)', 'Add to group');
  await expect(button(page, /^Di Student/)).toBeVisible();
  await press(page, 'Join QR code', 'Replace the code', 'Replace');
  await expect(shown(page, /\/join\//)).not.toHaveText(joinUrl!);

  await press(page, 'Back', 'Leave group', 'Choose');
  await expect(heading(page, 'Choose the owner')).toBeVisible();
  await press(page, /^Bo/, 'Make owner');
  await expect(button(page, /^Bo.*Owner/)).toBeVisible();
  await press(page, 'Leave group', 'Leave');
  await expect(shown(page, /No conversations yet/)).toBeVisible();
  expect(await rolesIn(bo, id)).toEqual(['Bo:owner', 'Di:member']);
});

test('a member takes over from a suspended owner', async ({ campus, openAs }) => {
  const [ann, bo] = await addPeople(campus, 'Ann', 'Bo');
  const { id } = await create(ann, { userIds: [bo.id] });
  await suspend(campus, ann);
  const page = await openAs(bo);
  await page.goto(`/group/${id}`);
  await press(page, 'Take over', 'Make owner');
  await expect(button(page, 'Rename')).toBeVisible();
  expect(await rolesIn(bo, id)).toEqual(['Bo:owner', 'Ann:member']);
});

test('a teacher picks a roster class, and a school admin replaces its owner', async ({
  campus,
  openAs,
}) => {
  const [admin, ada, , bo] = await addPeople(campus, 'Admin', 'Dr Ada', 'Dr Eve', 'Bo');
  const id = await addClass(campus, 'CS-1', admin.id, [bo.entryId]);
  const teacher = await openAs(ada);
  await press(teacher, 'New', 'New group');
  await teacher.getByRole('radio', { name: 'Class' }).click();
  await press(teacher, 'Pick a roster class', /^CS-1/, 'Create group');
  await expect(shown(teacher, /has no join code/)).toBeVisible();

  const page = await openAs(admin);
  await page.goto('/admin/classes');
  await expect(button(page, /CS-1.*Run by Dr Ada/)).toBeVisible();
  await expectAccessible(page);
  await press(page, /^CS-1/, 'Name the owner', /^Dr Eve/, 'Make owner');
  await expect(button(page, /^Dr Eve.*Owner/)).toBeVisible();
  expect(await rolesIn(bo, id)).toEqual(['Dr Eve:owner', 'Dr Ada:admin', 'Bo:member']);
});

// Page zoom is how a browser doubles this app's text: 200% leaves a 390 wide phone 195 points.
for (const [size, viewport] of [
  ['320 wide', { width: 320, height: 568 }],
  ['200% text', { width: 195, height: 422 }],
] as const) {
  test(`no control runs off the side at ${size}`, async ({ campus, openAs }) => {
    const [teacher, ...rest] = await addPeople(
      campus,
      'Dr Ada',
      'Maximiliana Wolfeschlegelsteinhausen',
      'Bo'
    );
    const group = await create(teacher, {
      name: 'W'.repeat(40),
      userIds: rest.map(({ id }) => id),
    });
    const page = await openAs(teacher, { viewport });
    for (const [path, ready] of [
      ['/new-chat', /^Bo/],
      ['/new-group', 'Create group'],
      ['/scan', 'Find group'],
      [group.joinUrl!, 'Open chat'],
      [`/group/${group.id}`, /^Bo/],
      [`/group/${group.id}?view=members`, /^Bo/],
      [`/group/${group.id}?view=created`, 'Copy link'],
    ] as const) {
      await page.goto(path);
      await button(page, ready).scrollIntoViewIfNeeded();
      const outside = await page
        .locator('button, input, svg')
        .filter({ visible: true })
        .evaluateAll(
          (elements, width) =>
            elements
              .filter(element => {
                const { left, right } = element.getBoundingClientRect();
                return left < 0 || right > width;
              })
              .map(element => element.outerHTML.slice(0, 80)),
          viewport.width
        );
      expect(outside, path).toEqual([]);
    }
  });
}
