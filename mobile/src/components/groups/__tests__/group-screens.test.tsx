import { groupRoutes, peopleRoutes } from '@campus/contract/groups';
import { member, refusal, renderScreen, serve } from '@testing/render';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import GroupScreen from '../GroupScreen';
import NewGroupScreen from '../NewGroupScreen';
import ScanScreen from '../ScanScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

const id = '00000000-0000-4000-8000-0000000000aa';
const teacher = { ...member, profile: { ...member.profile, role: 'staff' as const } };
const shared = {
  avatarUrl: null,
  role: 'student',
  major: 'CS',
  className: 'CS-1',
  suspended: false,
};
const mei = { ...shared, id: member.id, displayName: 'Mei Lin' };
const bo = { ...shared, id: '00000000-0000-4000-8000-0000000000bb', displayName: 'Bo Zhang' };
const page = (...items: object[]) => ({ items, nextCursor: null });
const joinUrl = 'https://campus.example/join/abc123';

function groupAs(myRole: 'owner' | 'member', more = {}) {
  const may = myRole === 'owner';
  const can = {
    rename: may,
    changeMembers: may,
    changeAdmins: may,
    nameOwner: may,
    replaceCode: may,
    takeOver: false,
    seePlaces: false,
  };
  const summary = { id, name: 'Algorithms', type: 'course', memberCount: 2, ownerName: 'Mei Lin' };
  return { group: { ...summary, myRole, can, placeCount: 0, joinUrl, ...more } };
}

async function press(name: string | RegExp, role: 'button' | 'checkbox' = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

describe('New group', () => {
  test('a student makes a course or custom group of chosen people', async () => {
    serve(peopleRoutes.search, page(mei, bo));
    const create = serve(groupRoutes.create, groupAs('owner'));
    await renderScreen(<NewGroupScreen />);
    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.queryByText('Paste member numbers')).toBeNull();

    await press('Create group');
    expect(await screen.findByText('The name cannot be empty.')).toBeTruthy();
    fireEvent.changeText(screen.getByLabelText('Group name'), 'Algorithms');
    await press('Choose people');
    await press(/Bo Zhang/, 'checkbox');
    expect(screen.queryByText('Mei Lin')).toBeNull();
    await press('Done (1)');
    await press('Create group');

    await waitFor(() => expect(router.replace).toHaveBeenCalledWith(`/group/${id}?view=created`));
    expect(create.mock.calls).toMatchObject([
      [{ body: { type: 'course', name: 'Algorithms', userIds: [bo.id] } }],
    ]);
  });

  test('unknown numbers stay in the field, and a refusal keeps the form', async () => {
    serve(peopleRoutes.checkNumbers, { found: ['007'], unknown: ['8'] });
    const create = serve(
      groupRoutes.create,
      refusal(422, 'A group can have at most 2,000 members.')
    );
    await renderScreen(<NewGroupScreen />, { account: teacher });
    fireEvent.changeText(screen.getByLabelText('Group name'), 'Algorithms');
    await press('Paste member numbers');
    fireEvent.changeText(screen.getByLabelText('Student or staff numbers'), '007，8\n\n007');
    await press('Check 2 numbers');

    expect(await screen.findByText(/Not on the roster, or suspended: 8\./)).toBeTruthy();
    expect(screen.getByDisplayValue('8')).toBeTruthy();
    await press('Close');
    await press('Create group');
    expect(await screen.findByText(/at most 2,000/)).toBeTruthy();
    expect(create.mock.calls[0][0].body.memberNos).toEqual(['007']);
    expect(screen.getByDisplayValue('Algorithms')).toBeTruthy();
    expect(screen.getByText('Pasted but not chosen: 8')).toBeTruthy();
  });

  test('the new group shows its QR code, and its link can be copied', async () => {
    serve(groupRoutes.info, groupAs('owner'));
    await renderScreen(<GroupScreen />, { params: { id, view: 'created' } });
    expect(await screen.findByLabelText('QR code to join Algorithms')).toBeTruthy();
    await press('Copy link');
    expect(await screen.findByText('Link copied.')).toBeTruthy();
    expect(setStringAsync).toHaveBeenCalledWith(joinUrl);
  });
});

describe('Group info', () => {
  async function open(myRole: 'owner' | 'member', more?: object) {
    serve(groupRoutes.info, groupAs(myRole, more));
    const boRole = myRole === 'owner' ? 'member' : 'owner';
    serve(groupRoutes.members, page({ ...mei, groupRole: myRole }, { ...bo, groupRole: boRole }));
    await renderScreen(<GroupScreen />, { params: { id } });
    await screen.findByText('Bo Zhang');
  }

  test('the owner removes a member after a question', async () => {
    const remove = serve(groupRoutes.removeMember, {});
    await open('owner');
    await press(/Bo Zhang/);
    await press('Remove from group');
    await screen.findByText('Remove Bo Zhang?');
    expect(remove).not.toHaveBeenCalled();
    await press('Remove');
    expect(await screen.findByText('Bo Zhang was removed.')).toBeTruthy();
    expect(remove.mock.calls[0][0].url).toBe(`/groups/${id}/members/${bo.id}`);
  });

  test('an owner who would leave is led to handing over', async () => {
    await open('owner');
    await press('Leave group');
    await press('Choose');
    await waitFor(() => expect(router.push).toHaveBeenCalledWith(`/group/${id}?view=hand-over`));
  });

  test('a member can leave and manages nothing', async () => {
    serve(groupRoutes.leave, {});
    await open('member');
    expect(screen.queryByText(/Add members|Rename|Hand over/)).toBeNull();
    await press('Leave group');
    await press('Leave');
    await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/'));
  });

  test('a class offers neither leaving nor a code', async () => {
    await open('member', { type: 'class', joinUrl: null });
    expect(screen.queryByText(/Leave group|Join QR code/)).toBeNull();
    expect(screen.getByText(/follows the roster/)).toBeTruthy();
  });
});

describe('Scan to join', () => {
  const allow = (granted: boolean) =>
    jest
      .mocked(useCameraPermissions)
      .mockReturnValue([{ granted, canAskAgain: false }, jest.fn(), jest.fn()] as never);

  test("it follows a group's code once, and no other code", async () => {
    allow(true);
    await renderScreen(<ScanScreen />);
    const scan = (data: string) =>
      fireEvent(screen.UNSAFE_getByType('CameraView' as never), 'barcodeScanned', { data });
    scan('https://menu.example/lunch');
    expect(screen.getByText("That QR code is not a group's.")).toBeTruthy();
    scan(joinUrl);
    scan(joinUrl);
    expect(jest.mocked(router.replace).mock.calls).toEqual([['/join/abc123']]);
  });

  test('a camera that is denied for good leads to the settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    allow(false);
    await renderScreen(<ScanScreen />);
    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();
  });
});
