import { defineDeviceSetting } from '@rtd/core/database/preferences';
import { z } from 'zod';

export const wizardDonePreference = defineDeviceSetting('wizardDone', z.boolean(), false);
