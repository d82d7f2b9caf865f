import { scripted } from '@rtd/dev/emulator/sources/scripted';
import { startPodiumStandIn } from '@rtd/dev/podium/standIn';
import { range, uniqBy } from 'es-toolkit';
import { expect, test as base } from './rig.ts';
import { button, openSettingsPage } from './steps.ts';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async podium({}, provide) {
    const lines = [];
    const standIn = await startPodiumStandIn({ heartbeatMs: 200, onLine: (line) => lines.push(line) });
    await provide({ ...standIn, lines });
    await standIn.stop();
  },
});

test('acceptance 10: with the network off for two minutes the badge shows Buffering, then Live, and the frames are sent', async ({
  openApp,
  page,
  podium,
}) => {
  // Only the way to Podium is cut: the emulator's link is a WebSocket too, and a real logger's is not.
  let isOnline = true;
  await page.routeWebSocket('**/dev/podium', (socket) => (isOnline ? socket.connectToServer() : socket.close()));
  const setOnline = (value) =>
    page.evaluate(
      (value) => {
        Object.defineProperty(navigator, 'onLine', { value, configurable: true });
        dispatchEvent(new Event(value ? 'online' : 'offline'));
      },
      (isOnline = value),
    );

  const source = scripted([{ name: 'Interval' }, { name: 'Tenths', value: (driveMs) => driveMs / 100 }]);
  const { emulator } = await openApp({ source, podiumUrl: podium.url });
  const badge = (phase) => page.getByRole('img', { name: `Streaming: ${phase}` });
  const toggle = page.getByRole('switch', { name: 'Stream to Podium' });
  await expect(badge('Off')).toBeVisible();
  await openSettingsPage(page, 'Podium');

  await page.getByLabel('Device key').fill('bad');
  await toggle.click();
  await expect(page.getByRole('dialog')).toContainText(/not encrypted.*may be public/);
  await button(page, 'Start streaming').click();
  await expect(page.getByText('Podium refused the device key')).toBeVisible();
  await expect(toggle).not.toBeChecked();
  await button(page, 'Dismiss').click();
  await expect(page.getByRole('banner')).toContainText('Key refused');
  await expect(page.getByRole('alert')).toContainText('Podium did not accept this key.');

  await page.getByLabel('Device key').fill('good');
  await toggle.click();
  await expect(badge('Live')).toBeVisible();
  await expect(page.getByRole('banner')).not.toContainText('Key refused');
  const frames = () =>
    uniqBy(
      podium.lines.flatMap(({ s }) => (s?.d ? s : [])),
      ({ t }) => t,
    );
  await expect.poll(() => frames().length).toBeGreaterThan(0);

  await setOnline(false);
  await expect(badge('Buffering')).toBeVisible();
  const backAtMs = emulator.driveMs + 120_000;
  emulator.setSpeed(100);
  await expect.poll(() => emulator.driveMs, { intervals: [10] }).toBeGreaterThan(backAtMs);
  emulator.setSpeed(1);
  await setOnline(true);
  await expect(badge('Live')).toBeVisible();
  await expect.poll(() => frames().at(-1).d[2] * 100).toBeGreaterThan(backAtMs);
  const sinceFirstMs = frames().map(({ d }, _, [first]) => d[0] - first.d[0]);
  expect(sinceFirstMs).toEqual(range(0, 100 * sinceFirstMs.length, 100));

  podium.sendToCars({ alertmessage: { id: 17, priority: 1, message: 'PIT NOW' } });
  await expect(page.getByRole('alert').filter({ hasText: 'Via Podium' })).toContainText('PIT NOW');
  await button(page, 'OK').click();
  await expect
    .poll(() => podium.lines.filter(({ s }) => !s))
    .toEqual([{ alertmsgAck: { id: 17 } }, { alertmsgReply: { priority: 1, message: 'OK' } }]);
});
