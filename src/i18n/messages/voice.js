import { en } from './voice/en.js';
import { es } from './voice/es.js';

export const voiceMessages = { en, es };
