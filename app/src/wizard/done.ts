import { definePreference } from '@rtd/core/storage/preferences';
import { z } from 'zod';

export const wizardDonePreference = definePreference('wizardDone', z.boolean(), false);
