import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { listStrokes } from '../../functions/domain/notes/strokes';
import { launchSignedIn, server } from '../support/app/launchApp';
import { addNote, pressInPreview } from '../support/app/notes';
import { waitUntil } from '../support/waitUntil';

let member;
let app;

async function dragFinger(start, end, finalState = State.END) {
  const endEvent = { ...end, translationX: end.x - start.x, translationY: end.y - start.y };
  await act(async () => {
    fireGestureHandler(getByGestureTestId('canvas-pan'), [
      { ...start, state: State.BEGAN },
      { ...start, state: State.ACTIVE, translationX: 0, translationY: 0 },
      { ...endEvent, state: State.ACTIVE },
      { ...endEvent, state: finalState },
    ]);
  });
}

async function chooseOption(name) {
  await app.pressLabel(name);
  await app.findByRole('radio', { name, checked: true });
}

const drawLine = (y) => dragFinger({ x: 0, y }, { x: 100, y });

const expectStoredStrokes = (expectedStrokes) =>
  waitUntil(async () => {
    const [canvas] = await server.listDocuments(`users/${member.uid}/canvases`);
    expect(listStrokes(canvas.strokes)).toMatchObject(expectedStrokes);
  });

beforeEach(async () => {
  member = await server.createMember();
  await addNote(member, { title: 'Sketches' });
  app = await launchSignedIn(member);
  await app.pressText('Sketches');
  await app.pressLabel('Insert a drawing');
  await app.findByLabelText('Drawing area');
});

test('a stroke is saved with its tool, colour and width', async () => {
  for (const name of ['Highlighter', 'Green', 'Thick']) await chooseOption(name);

  await drawLine(10);

  await expectStoredStrokes([
    { tool: 'highlighter', color: 'green', width: 30, points: [0, 10, 100, 10] },
  ]);
});

test('a touch that the system cancels draws nothing', async () => {
  await dragFinger({ x: 0, y: 80 }, { x: 12, y: 80 }, State.CANCELLED);
  await drawLine(10);

  await expectStoredStrokes([{ points: [0, 10, 100, 10] }]);
});

test('every finished stroke survives an offline restart', async () => {
  app.device.setOnline(false);
  await drawLine(10);
  await drawLine(50);

  const restartedApp = await app.restart();
  await restartedApp.pressText('Sketches');
  await pressInPreview(restartedApp, 'class="canvas"');

  await waitUntil(() => expect(restartedApp.getAllByTestId('stroke')).toHaveLength(2));
});

test('the eraser removes the stroke that it crosses, and undo brings it back', async () => {
  await drawLine(10);
  await drawLine(200);
  await chooseOption('Eraser');

  await dragFinger({ x: 50, y: 0 }, { x: 50, y: 40 });
  await expectStoredStrokes([{ order: 2 }]);
  await app.pressLabel('Undo');

  await expectStoredStrokes([{ order: 1 }, { order: 2 }]);
});

test('a stroke after a pan lands under the finger', async () => {
  await chooseOption('Move');
  await dragFinger({ x: 0, y: 0 }, { x: 30, y: 40 });
  await chooseOption('Pen');

  await drawLine(50);

  await expectStoredStrokes([{ points: [-30, 10, 70, 10] }]);
});
