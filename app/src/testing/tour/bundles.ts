import { loggerLog, recordedWithGap } from '@rtd/core/logs/testing/drive';
import { act } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';
import { fileOf, pause, startApp, tap } from './steps';

export async function tourBundles(look) {
  const { openTab, offer, cockpit } = await startApp();
  const recording = recordedWithGap(cockpit);
  await pause(3000);
  await act(() => recording);
  await openTab('Analysis');

  const zip = zipSync({
    'Saturday/rc_12 from the logger’s own card.log': strToU8(loggerLog()),
    'dyno.csv': strToU8('Time,RPM\n0,900\n0.1,950\n'),
  });
  offer(fileOf('Logs/Saturday.zip', zip), fileOf('Logs/Sunday, half downloaded.zip', zip.subarray(0, 500)));
  await tap('Folder of logs');
  await pause(1000);
  await look('A folder of logs');
  await tap('Import each');
  await pause(3000);
  await look('The same drive');
  await tap('Add to session');
  await pause(3000);
  await look('A file added');
  await tap('Done');
}
