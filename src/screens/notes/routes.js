import { CanvasScreen } from './canvas/CanvasScreen';
import { BacklinksScreen } from './note/BacklinksScreen';
import { NoteScreen } from './note/NoteScreen';
import { NotebookScreen } from './NotebookScreen';
import { NotesScreen } from './NotesScreen';

export const NOTE_TAB_ROUTES = { Notes: NotesScreen };

export const NOTE_ROUTES = {
  Notebook: NotebookScreen,
  Note: NoteScreen,
  Backlinks: BacklinksScreen,
  // A stroke from the left edge must not be a swipe back.
  Canvas: { screen: CanvasScreen, options: { gestureEnabled: false } },
};
