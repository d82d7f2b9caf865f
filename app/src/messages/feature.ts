import type { Feature } from '../navigation/feature';
import { MessageBanner } from './Message';

export const messagesFeature: Feature = { Banner: MessageBanner };
