import { AddCalDavScreen } from './AddCalDavScreen';
import { AddSubscriptionScreen } from './AddSubscriptionScreen';
import { CalendarSourcesScreen } from './CalendarSourcesScreen';

export const SOURCE_ROUTES = {
  CalendarSources: CalendarSourcesScreen,
  AddSubscription: AddSubscriptionScreen,
  AddCalDav: AddCalDavScreen,
};
