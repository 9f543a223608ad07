import { selectList } from '../documents/selectors';

export const selectSources = (state) => selectList(state, 'calendarSources', 'byCreation');
