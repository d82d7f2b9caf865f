import type { Page } from '@playwright/test';
import { joinLink } from '@rtd/core/wall/wire/team';
import { JOIN_CODE, testServer } from '../support/testServer.ts';
import { test as base, expect, VIEWPORTS } from './rig.ts';
import { button, openSettingsPage } from './steps.ts';

export const test = base.extend<{
  server: Awaited<ReturnType<typeof testServer>>;
  otherBrowser: (url: string) => Promise<Page>;
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async server({}, provide) {
    const server = await testServer();
    await provide(server);
    await server.stop();
  },

  /** A laptop that shares no storage with the car's phone. */
  async otherBrowser({ browser }, provide) {
    const [pages, errors] = [[], []];
    await provide(async (url) => {
      const page = await (await browser.newContext({ viewport: VIEWPORTS.laptop })).newPage();
      pages.push(page.on('pageerror', (error) => errors.push(error)));
      await page.goto(url);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errors).toEqual([]);
  },
});

export async function startTeam(car: Page, name: string, number: string) {
  await openSettingsPage(car, 'Pit wall');
  await car.getByLabel('Team name').fill(name);
  await car.getByLabel('Car number').fill(number);
  await car.getByLabel('Join link').fill(joinLink(new URL(car.url()).origin, JOIN_CODE));
  await button(car, 'Start the pit wall').click();
}

export async function linkFrom(car: Page, role: 'crew' | 'viewer') {
  await button(car, `Show ${role} link`).click();
  const link = await car.getByText(/\/wall#/).innerText();
  await button(car, 'Close').click();
  return link;
}
