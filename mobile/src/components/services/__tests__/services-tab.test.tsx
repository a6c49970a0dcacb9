import { serviceRoutes } from '@campus/contract/services';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen, serve } from '@testing/render';
import { router } from 'expo-router';
import ServicesScreen from '../ServicesScreen';

const service = (name, serviceTags) => ({
  id: name.toLowerCase(),
  name,
  description: '',
  url: 'https://services.example/',
  serviceTags,
  targetTags: [],
  dueAt: null,
  useful: null,
});
const [grant, buses] = [service('Grant', ['applications']), service('Buses', ['schedule'])];

function offer(services, recommended) {
  serve(serviceRoutes.recommended, { services: recommended });
  serve(serviceRoutes.tags, { tags: services.flatMap(one => one.serviceTags) });
  serve(serviceRoutes.list, ({ query }) => ({
    items: services.filter(one => !query.tag || one.serviceTags.includes(query.tag)),
    nextCursor: null,
  }));
}

describe('the Services tab', () => {
  const best = { ...grant, score: 7, sharedTags: ['grade:3', 'major:CS'], dueSoon: true };

  it('says why a service is recommended, and opens it', async () => {
    offer([buses, grant], [best]);
    await renderScreen(<ServicesScreen />);
    fireEvent.press(await screen.findByText('Matches Grade 3, CS · Due within a week'));
    expect(router.push).toHaveBeenCalledWith('/service/grant');
  });

  it('narrows all services by tag', async () => {
    offer([buses, grant], [best]);
    await renderScreen(<ServicesScreen />);
    await screen.findByText('Buses');
    fireEvent.press(screen.getAllByRole('button', { name: 'Applications' })[0]);
    await waitFor(() => expect(screen.getAllByText('Grant')).toHaveLength(2));
    expect(screen.queryByText('Buses')).toBeNull();
  });

  it('tells a failed load from an empty list', async () => {
    await renderScreen(<ServicesScreen />);
    const retry = await screen.findByRole('button', { name: /try again|retry/i });
    expect(screen.queryByText('No services yet')).toBeNull();
    offer([], []);
    fireEvent.press(retry);
    expect(await screen.findByText('No services yet')).toBeOnTheScreen();
  });
});
