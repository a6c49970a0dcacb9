import { rosterRoutes } from '@campus/contract/roster';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen, serve } from '@testing/render';
import { pickFile } from '@/services/file-picker.service';
import RosterImportScreen from '../RosterImportScreen';

jest.mock('@/services/file-picker.service', () => ({ pickFile: jest.fn() }));

const none = { count: 0, examples: [] };
const preview = {
  encoding: 'utf-8',
  ignoredColumns: [],
  problems: none,
  added: { count: 1, examples: ['Ana Ruiz (007)'] },
  changed: none,
  unchanged: 0,
  missing: none,
  outsideDomain: none,
  newClasses: none,
  newOrgs: [{ name: 'Rowing', kind: 'club', position: 2 }],
};

async function chooseFile(size: number) {
  const part = { uri: 'file:///roster.csv', name: 'file', type: 'application/octet-stream' };
  jest.mocked(pickFile).mockResolvedValue({ name: 'roster.csv', size, part });
  await renderScreen(<RosterImportScreen />);
  await act(async () => fireEvent.press(screen.getByText('Choose a file')));
}

test('an import that finds no network keeps its preview for another try', async () => {
  serve(rosterRoutes.preview, preview);
  await chooseFile(100);
  fireEvent.press(await screen.findByText('Import'));
  await screen.findByRole('alert');

  const imported = serve(rosterRoutes.import, preview);
  fireEvent.press(screen.getByText('Import'));
  await screen.findByText('The roster is imported.');
  expect(imported.mock.calls).toMatchObject([[{ query: { club: '2', wholeRoster: 'false' } }]]);
});

test('a file over the limit is refused before it is sent', async () => {
  const previewed = serve(rosterRoutes.preview, preview);
  await chooseFile(21 * 2 ** 20);
  await screen.findByText('A roster file can be at most 20 MB.');
  expect(previewed).not.toHaveBeenCalled();
});
