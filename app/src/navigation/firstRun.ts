import { definePreference } from '@rtd/core/database/preferences';
import { z } from 'zod';

export const wizardDonePreference = definePreference('wizardDone', z.boolean(), false);
