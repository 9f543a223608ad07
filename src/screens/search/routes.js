import { SearchScreen } from './SearchScreen';

export const SEARCH_ROUTES = { Search: SearchScreen };
