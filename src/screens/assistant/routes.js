import { AssistantScreen } from './AssistantScreen';

export const ASSISTANT_ROUTES = { Assistant: AssistantScreen };
