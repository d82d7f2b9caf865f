import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { startRig, type Rig, type RigOptions } from '@rtd/dev/front/rig';
import { finishWizard } from './wizardSteps.ts';

export { VIEWPORTS } from './chromium.ts';
export { expect };

type Start = (options?: RigOptions) => Promise<Rig>;

export const test = base.extend<{ startRig: Start; openApp: Start; failOnPageErrors: void }>({
  /** Starts an emulator and a front for this test alone, and opens nothing. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async startRig({}, provide) {
    const rigs: Rig[] = [];
    await provide(async (options) => {
      const rig = await startRig(options);
      rigs.push(rig);
      return rig;
    });
    await Promise.all(rigs.map((rig) => rig.stop()));
  },

  /** The same, then opens a fresh install in `page` and finishes the wizard. */
  async openApp({ startRig, page }, provide) {
    await provide(async (options) => {
      const rig = await startRig(options);
      await page.goto(rig.url);
      await finishWizard(page);
      return rig;
    });
  },

  failOnPageErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      context.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message));
      await provide();
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}
