import { renderScreen } from '@testing/render';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { confirm } from '@/store/feedback.store';
import ImageViewer from '../ImageViewer';
import Sheet from '../Sheet';

const modals = () => screen.UNSAFE_root.findAllByType('Modal' as never);

test('a sheet puts away a keyboard that would cover it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await renderScreen(<Sheet visible title="Rename" onClose={() => {}} />);
  expect(dismiss).toHaveBeenCalled();
});

test("a question shares its sheet's modal, and the back button answers only the question", async () => {
  const onClose = jest.fn();
  await renderScreen(<Sheet visible title="Rename" onClose={onClose} />);
  let answer;
  act(() => void (answer = confirm({ title: 'Discard it?', action: 'Discard' })));
  expect(screen.getAllByRole('heading')).toEqual([screen.getByText('Discard it?')]);
  expect(modals()).toHaveLength(1);

  fireEvent(modals()[0], 'requestClose');
  expect(await answer).toBe(false);
  expect(onClose).not.toHaveBeenCalled();
  fireEvent(modals()[0], 'requestClose');
  expect(onClose).toHaveBeenCalled();
});

test('a pinch zooms the image in the viewer', async () => {
  await renderScreen(<ImageViewer url="/api/uploads/photo" onClose={() => {}} />);
  const detector = screen.UNSAFE_getByType(GestureDetector);
  const [pinch] = detector.props.gesture.toGestureArray();
  act(() => fireGestureHandler(pinch, [{ scale: 1 }, { scale: 1 }, { scale: 2 }, { scale: 3 }]));
  const transforms = detector
    .findAllByType('View' as never)
    .flatMap(view => StyleSheet.flatten(view.props.style)?.transform ?? []);
  expect(transforms).toContainEqual({ scale: 3 });
});
