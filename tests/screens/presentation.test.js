import { fireEvent, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { openScripts, TWO_SLIDES } from '../support/app/scripts';

const TEXT_HEIGHT = 1000;

async function present(app) {
  await app.pressLabel('Options for Pitch');
  await app.pressText('Present');
  const text = await app.findByTestId('prompter-text');
  fireEvent(text, 'layout', { nativeEvent: { layout: { height: TEXT_HEIGHT } } });
}

async function openPresentation() {
  const { app, listScripts } = await openScripts({ bodyMd: TWO_SLIDES });
  await present(app);
  return { app, listScripts };
}

const getScrollOffset = (app) =>
  -getAnimatedStyle(app.getByTestId('prompter-text')).transform[0].translateY;

const waitForOffsetAbove = (app, offset) =>
  waitFor(() => expect(getScrollOffset(app)).toBeGreaterThan(offset));

function firePan(testId, translation) {
  fireGestureHandler(getByGestureTestId(testId), [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, ...translation },
    { state: State.END, ...translation },
  ]);
}

test('the screen stays awake until the presentation ends', async () => {
  const { app } = await openPresentation();
  const { startPresenting, stopPresenting } = app.device.display;
  await waitFor(() => expect(startPresenting).toHaveBeenCalledTimes(1));
  expect(stopPresenting).not.toHaveBeenCalled();

  await app.pressLabel('End presentation');

  await waitFor(() => expect(stopPresenting).toHaveBeenCalledTimes(1));
});

test('offline, a swipe shows the next slide and its speaker text', async () => {
  const { app } = await openPresentation();
  app.device.setOnline(false);

  firePan('slide-swipe', { translationX: -120 });

  expect(await app.findByText('It is small.')).toBeTruthy();
  const slideView = app.getByTestId('web-view', { includeHiddenElements: true });
  expect(slideView.props.source.html).toContain('>Budget</h1>');
});

test('after the countdown, a tap pauses, a drag repositions, and scrolling resumes from there', async () => {
  const { app } = await openPresentation();
  await app.pressLabel('Start scrolling');
  await app.findByText('3');
  await waitForOffsetAbove(app, 0);
  fireGestureHandler(getByGestureTestId('prompter-tap'));
  await app.findByLabelText('Start scrolling');
  firePan('prompter-drag', { translationY: -TEXT_HEIGHT / 2 });
  await waitForOffsetAbove(app, TEXT_HEIGHT / 2);
  const draggedOffset = getScrollOffset(app);

  await app.pressLabel('Start scrolling');

  // From the top, the text would need a minute to get there: longer than the wait's timeout.
  await waitForOffsetAbove(app, draggedOffset);
  expect(app.getByLabelText('Pause scrolling')).toBeTruthy();
});

test('the end of a text opens the next slide, and the last one stops', async () => {
  const { app } = await openScripts({ bodyMd: '# One\n\nHello.\n---\nBye.', prompterSpeed: 10 });
  await present(app);

  await app.pressLabel('Start scrolling');

  await app.findByText('Bye.');
  expect(await app.findByLabelText('Start scrolling')).toBeTruthy();
});

test('the speed is saved in the script', async () => {
  const { app, listScripts } = await openPresentation();

  fireEvent(app.getByLabelText('Speed'), 'valueChange', 8);

  await waitFor(async () => expect(await listScripts()).toMatchObject([{ prompterSpeed: 8 }]));
});

test('the mirror and the text size are kept for the next presentation', async () => {
  const { app } = await openPresentation();
  await app.pressLabel('Mirror the text');
  await app.findByRole('switch', { checked: true });
  fireEvent(app.getByLabelText('Text size'), 'valueChange', 40);
  await app.findByText('40');
  await app.pressLabel('End presentation');
  await waitFor(() => expect(app.device.display.stopPresenting).toHaveBeenCalled());

  await present(app);

  await app.findByText('40');
  expect(app.getByTestId('prompter')).toHaveStyle({ transform: [{ scaleX: -1 }] });
  expect(app.getByText(/^We compared/)).toHaveStyle({ fontSize: 40 });
});

test('the teleprompter can be hidden', async () => {
  const { app } = await openPresentation();

  await app.pressLabel('Hide teleprompter');

  await app.findByLabelText('Show teleprompter');
  expect(app.queryByText(/^We compared/)).toBeNull();
});
