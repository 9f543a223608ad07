import { act, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { TASK_STATUSES } from '../../../functions/domain/tasks/collections';
import {
  BOARD_MARGIN,
  COLUMN_HEADER_HEIGHT,
  getBoardLayout,
} from '../../../src/screens/tasks/board/boardGeometry';
import { server } from './launchApp';

// The sizes that the safe-area and list mocks report.
const LAYOUT = getBoardLayout({ width: 320, height: 640, bottomInset: 0 });
const CARD_HEIGHT = 100;

export function addTask(member, fields) {
  return server.addDocument(member, 'tasks', {
    projectId: 'inbox',
    status: 'todo',
    position: 1,
    ...fields,
  });
}

export async function openBoard(app, projectName = 'Inbox') {
  await app.openTab('Tasks');
  await app.pressText(projectName);
}

export const getColumn = (app, status) => within(app.getByTestId(`column-${status}`));

/** The point at `cardOffset` card heights from the top of a column. */
export function getColumnPoint(status, cardOffset) {
  const y = COLUMN_HEADER_HEIGHT + cardOffset * CARD_HEIGHT;
  return {
    x: BOARD_MARGIN + (TASK_STATUSES.indexOf(status) + 0.5) * LAYOUT.columnStride,
    y,
    absoluteY: y,
  };
}

export function getDockPoint(status) {
  const y = LAYOUT.dockTop + 20;
  return {
    x: ((TASK_STATUSES.indexOf(status) + 0.5) * LAYOUT.width) / TASK_STATUSES.length,
    y,
    absoluteY: y,
  };
}

export async function dragCard(start, end) {
  const endEvent = { ...end, translationX: end.x - start.x, translationY: end.y - start.y };
  await act(async () => {
    fireGestureHandler(getByGestureTestId('board-drag'), [
      { ...start, state: State.BEGAN },
      { ...start, state: State.ACTIVE },
      { ...endEvent, state: State.ACTIVE },
      { ...endEvent, state: State.END },
    ]);
  });
}
