import { IMPERFECT_LAPS, ovalLog } from '@rtd/core/analysis/testing/ovalLog';
import { withHabit } from '@rtd/core/coach/testing/habits';
import { act } from '@testing-library/react-native';
import { createVideoPlayer } from 'expo-video';
import { fileOf, pause, peek, startApp, tap, type } from './steps';

const UNTIMED = '"Interval"|"ms"|0|0|1,"RPM"|""|0|8000|10\n0,900\n100,1000\n200,1100\n300,1200\n';

async function openSheet(name) {
  await tap(/^Sheet: /);
  await tap(name, 'radio');
  await pause(300);
}

export async function tourAnalysis(look) {
  let video = 'GX010042 Saturday qualifying.MP4';
  const videos = { picks: 'file', pick: async () => [{ name: video, uri: `file:///${video}` }], canReach: () => true };
  const { openTab, back, offer, cockpit } = await startApp({ services: () => ({ videos }) });
  await openTab('Analysis');

  const [log, untimed] = [
    fileOf('Saturday qualifying, second run.log', ovalLog(IMPERFECT_LAPS)),
    fileOf('dyno.log', UNTIMED),
  ];
  offer(log, untimed);
  await tap('Import');
  await look('Import two files');
  const readable = Promise.withResolvers();
  log.read = fileOf(log.name, ovalLog(IMPERFECT_LAPS), readable.promise).read;
  await tap('Keep separate');
  await look('Importing');
  readable.resolve();
  await pause(2000);
  await look('Import summary');
  await tap('Done');
  offer(log);
  await peek(look, 'Already imported', 'Import');
  offer(fileOf('bench.csv', 'Time,Engine speed (rpm),Oil pressure (bar),Coolant (°C)\n0,900,3.5,80\n1,950,3.6,80\n'));
  await tap('Import');
  await pause();
  await look('Unclear time');
  await tap('Leave out');
  await pause();
  await tap('Done');

  await tap(/^dyno/);
  await pause(500);
  await look('Untimed session');
  const reading = jest.spyOn(cockpit.math.reader, 'traces').mockRejectedValue(new Error('The disk is busy.'));
  await tap('Car health');
  await pause();
  await look('Car health, unread');
  reading.mockRestore();
  await peek(look, 'Car health', 'Try again');
  await back();

  await tap(/^Saturday/);
  await pause(500);
  await tap(/^Edit ./);
  await type('Name', 'Saturday qualifying on the new front tyres');
  await type('Notes', 'Dry, 22 °C. Two clicks softer at the rear, and 26 psi cold all round.');
  await look('Session details');
  await tap('Export');
  await look('Export');
  await peek(look, 'Export of laps', 'Chosen laps', 'radio');
  await look('Session');
  await peek(look, 'Options of Car health', 'Options for Car health');
  await tap('All corners');
  await look('All corners');
  await peek(look, 'Naming the corners', 'Name the corners');

  await tap(/^Lap 2,/);
  await pause(500);
  await look('Lap: debrief');
  await peek(look, 'Choice of lap', /^Reference lap/);
  await tap('Map', 'radio');
  await look('Lap: map');
  await tap(/^Sheet: /);
  await look('Sheets');
  await peek(look, 'Keys', 'Keys');
  await openSheet('Chassis');
  await tap('Add a second cursor');
  await look('Lap: second cursor');
  await tap('Remove the second cursor');
  for (const panel of ['g-g', 'Values']) {
    await tap(panel, 'radio');
    await look(`Lap: ${panel}`);
  }
  await openSheet('Report');
  await tap('Trend');
  await pause(300);
  await look('Lap: report');
  await openSheet('Driver');
  await tap('Traces', 'radio');
  await look('Lap: traces');
  await peek(look, 'Options of the traces', 'Options for Traces');
  await tap('Channels');
  await look('Choice of channels');
  await tap('New math channel');
  await type('Name', 'Smoothed speed');
  await type('Formula', 'smooth(Speed, 0.3)');
  await pause();
  await look('Math channel');
  await tap('Save');

  await openSheet('Video');
  await look('Lap: no video');
  const listening = jest.spyOn(Object.getPrototypeOf(createVideoPlayer(null)), 'addListener');
  await tap('Choose the video');
  await act(() => listening.mock.contexts.at(-1).emit('statusChange', { status: 'readyToPlay' }));
  await look('Lap: lining up a video');
  await tap(/starts here/);
  await look('Lap: video');
  video = 'GX020042.MP4';
  await peek(look, 'Another video', 'Choose another video');

  await openTab('Analysis');
  await look('Sessions');
}

export async function tourCoach(look) {
  const { open, openTab, back, offer } = await startApp();
  await openTab('Analysis');
  offer(fileOf('Sunday.log', ovalLog(withHabit([{ powerLateM: 20 }, { brakesEarlyM: 24 }], 6))));
  await tap('Import');
  await pause(2000);
  await tap('Open session');
  await pause(1000);
  await tap('Say it in the car', 'switch');
  await look('Session with tips');
  await tap('Coach');
  await pause(300);
  await look('Coach');
  await peek(look, 'Coach against', /^Against/);
  await tap(/^Turn A.*(Brake|Get to)/);
  await pause(500);
  await look('Corner');
  await back();
  await open('SpokenTips');
  await look('A spoken tip');
}
