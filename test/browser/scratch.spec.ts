import { test, VIEWPORTS } from './rig.ts';
import { button, tab, pickLogs } from './steps.ts';
const D = '/tmp/shots/sharing/';
test('look', async ({ openApp, page }) => {
  test.setTimeout(200000);
  const { emulator } = await openApp();
  emulator.stop();
  page.setDefaultTimeout(15000);
  async function card(name, pick?) {
    await button(page, 'Share').last().click();
    await button(page, /^Picture/).click();
    if (pick) { await button(page, /^Picture of/).click(); await page.getByText(pick, {exact: true}).last().click(); }
    await page.waitForTimeout(700);
    await page.screenshot({ path: D + name + '-sheet.png' });
    const [d] = await Promise.all([page.waitForEvent('download'), button(page, 'Save the picture').click()]);
    console.log(d.suggestedFilename());
    await d.saveAs(D + name + '.png');
  }
  await pickLogs(page, process.env.REFERENCE_DATA + '/logs/racecapture/sonoma.log');
  await button(page, 'Open session').click();
  await page.setViewportSize(VIEWPORTS.laptop);
  await card('lap');
  await page.setViewportSize({width: 390, height: 844});
  await card('outing', 'Outing 1');
});
