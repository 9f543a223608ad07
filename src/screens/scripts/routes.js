import { ScriptScreen } from './editor/ScriptScreen';
import { ScriptsScreen } from './list/ScriptsScreen';
import { PresentationScreen } from './presentation/PresentationScreen';

export const SCRIPT_ROUTES = {
  Scripts: ScriptsScreen,
  Script: ScriptScreen,
  // The swipe back would compete with the swipe to the previous slide.
  Presentation: {
    screen: PresentationScreen,
    options: { animation: 'fade', gestureEnabled: false },
  },
};
