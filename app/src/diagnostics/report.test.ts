import { createEmulator } from '@rtd/dev/emulator/emulator';
import { expect, test } from 'vitest';
import { testClock } from '../../../test/support/testClock';
import { paddockOf, phoneIn } from '../../../test/support/testPaddock';
import { diagnosticsOf } from './report';

test('diagnostics describe a logger that has gone, and hold no key, serial, password or position', async () => {
  const clock = testClock();
  const emulator = createEmulator({ clock, serial: 'SHORTSERIAL' });
  const phone = await phoneIn(paddockOf({ 'C4:7C:8D:6A:3B:19': emulator }), { clock });
  await phone.secrets.set('deviceKey', 'MYKEY');
  await phone.secrets.set('loggerPasswords', JSON.stringify({ wifi: { ap: 'open sesame' } }));
  await clock.advance(5000);
  const { lat, lon } = phone.connection.status.get().GPS;
  emulator.stop();
  await clock.advance(0);
  for (const message of [
    'The service refused MYKEY for SHORTSERIAL',
    'open sesame is too short',
    `No track near ${lat}, ${lon}`,
    'Unexpected end of {"btPin":"8642',
    'Device C4:7C:8D:6A:3B:19 was disconnected',
    'Could not open wss://pit.example/live?team=never-stored',
    'Refused password=letmein',
  ]) {
    phone.faults.in('testing')(new Error(message));
  }

  const report = await diagnosticsOf(phone, { app: '1.0.0' });
  expect(report).toMatchObject({
    versions: { app: '1.0.0' },
    logger: { modelCode: 'RCP_MK3', firmware: '2.19.0', capabilities: { channels: { analog: 9 } } },
    link: { kind: 'ble', phase: 'searching' },
    counts: { connections: 1, drops: 1 },
    channels: expect.arrayContaining([expect.objectContaining({ name: 'Latitude' })]),
    bleCharacteristics: { length: 4 },
    recentErrors: expect.arrayContaining([expect.objectContaining({ message: 'No track near …, …' })]),
  });
  const position = [lat, lon].map((degrees) => String(degrees).slice(0, 6));
  for (const telling of ['MYKEY', 'SHORTSERIAL', 'sesame', '8642', 'C4:7C', 'never-stored', 'letmein', ...position]) {
    expect(JSON.stringify(report)).not.toContain(telling);
  }
});
