import { orgRoutes } from '@campus/contract/orgs';
import { squareRoutes, type Post } from '@campus/contract/square';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { refusal, renderScreen, serve } from '@testing/render';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { load, useQueries } from '@/store/query.store';
import { forgetPost } from '@/store/square.store';
import ComposeScreen from '../compose/ComposeScreen';
import PostBody from '../PostBody';
import PostScreen from '../PostScreen';
import SquareScreen from '../SquareScreen';

const post: Post = {
  id: 'p1',
  author: { id: 'u2', displayName: 'Omar', avatarUrl: null, role: 'student' },
  org: null,
  title: 'Lost keys',
  excerpt: 'Near the library',
  bodyHtml: '',
  images: [],
  isQuestion: false,
  event: null,
  status: 'published',
  reviewNote: null,
  createdAt: 1,
  publishedAt: 1,
  likeCount: 2,
  commentCount: 0,
  liked: false,
  reported: false,
  canDelete: false,
  canHideComments: false,
};
const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));

test('the feed opens a post, and takes back a like that is refused', async () => {
  serve(squareRoutes.feed, { items: [post], nextCursor: null });
  serve(squareRoutes.like, refusal(422, 'This post is not published.'));
  await renderScreen(<SquareScreen />);

  fireEvent.press(await screen.findByText('Lost keys'));
  expect(router.push).toHaveBeenCalledWith('/post/p1');
  press('Like, 2 likes');
  expect(screen.getByLabelText('Like, 3 likes')).toBeTruthy();
  await screen.findByText('This post is not published.');
  expect(screen.getByLabelText('Like, 2 likes')).toBeTruthy();
});

describe('a post that is gone leaves the cache', () => {
  const cached = () => JSON.stringify(useQueries.getState());
  const comment = {
    id: 'c1',
    postId: 'p1',
    author: post.author,
    body: 'Try the desk',
    status: 'visible',
    createdAt: 1,
    isAnswer: false,
  };

  async function openPost() {
    serve(squareRoutes.feed, { items: [post], nextCursor: null });
    serve(squareRoutes.post, { post: { ...post, canDelete: true } });
    serve(squareRoutes.comments, { items: [comment], nextCursor: null });
    const opened = await renderScreen(<PostScreen />, { params: { id: 'p1' } });
    await act(() => load(squareRoutes.feed));
    await screen.findByText('Try the desk');
    return opened;
  }

  test.each(['online', 'offline'])('when I delete it %s', async network => {
    await openPost();
    if (network === 'online') serve(squareRoutes.deletePost, {});
    press('Post options');
    press(/^Delete/);
    await screen.findByText('Delete this post?');
    press('Delete');
    await waitFor(() => expect(router.back).toHaveBeenCalled());
    expect(cached()).not.toMatch(/Lost keys|Try the desk/);
  });

  test('when the server no longer finds it', async () => {
    await openPost();
    serve(squareRoutes.post, refusal(404, 'No such post.'));
    await act(() => load(squareRoutes.post, { params: { id: 'p1' } }));
    expect(screen.getByText('Not found')).toBeTruthy();
    expect(cached()).not.toMatch(/Lost keys|Try the desk/);
  });

  test('and opens again if it turns out to be there', async () => {
    (await openPost()).unmount();
    forgetPost('p1');
    await renderScreen(<PostScreen />, { account: null, params: { id: 'p1' } });
    expect(screen.queryByText('Not found')).toBeNull();
    expect(screen.getByText('Lost keys')).toBeTruthy();
  });

  test('when a like in the feed finds it missing', async () => {
    (await openPost()).unmount();
    serve(squareRoutes.like, refusal(404, 'No such post.'));
    await renderScreen(<SquareScreen />, { account: null });
    press('Like, 2 likes');
    await screen.findByText('No such post.');
    expect(cached()).not.toMatch(/Lost keys|Try the desk/);
  });
});

test('Compose formats the selection, and keeps the draft after a refusal', async () => {
  serve(squareRoutes.moderation, { moderationOn: true });
  serve(orgRoutes.mine, { items: [], nextCursor: null });
  serve(squareRoutes.createPost, refusal(403, 'Not now.'));
  const first = await renderScreen(<ComposeScreen />);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Lost keys');
  fireEvent.changeText(screen.getByLabelText('Text'), 'Reward < 5');
  fireEvent(screen.getByLabelText('Text'), 'selectionChange', {
    nativeEvent: { selection: { start: 0, end: 6 } },
  });
  press('Bold');
  press('Send for review');
  await screen.findByText('Not now.');
  first.unmount();

  const created = serve(squareRoutes.createPost, { post: { ...post, status: 'pending' } });
  await renderScreen(<ComposeScreen />, { account: null });
  await screen.findByDisplayValue('**Reward** < 5');
  press('Send for review');
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/post/p1'));
  expect(created.mock.calls[0][0].body).toMatchObject({
    title: 'Lost keys',
    bodyHtml: '<p><strong>Reward</strong> &#60; 5</p>',
  });
});

test("a post's WebView forbids scripts, and sends only web and mail links outside", () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  render(<PostBody html="<p>Hello</p>" />);
  const { source, onShouldStartLoadWithRequest: mayLoad } = screen.root.props;

  expect(source.html).toContain("default-src 'none'");
  const urls = [
    'about:blank',
    'https://edu.example/',
    'mailto:a@edu.example',
    'javascript:x()',
    'intent://x',
  ];
  expect(urls.map(url => mayLoad({ url }))).toEqual([true, false, false, false, false]);
  expect(openURL.mock.calls).toEqual([['https://edu.example/'], ['mailto:a@edu.example']]);
});
