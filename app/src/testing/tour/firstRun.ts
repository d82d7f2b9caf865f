import { renderApp } from '../renderApp';
import { peek, tap } from './steps';

export async function tourFirstRun(look) {
  const { emulator } = await renderApp();
  emulator.stop();
  await look('Wizard: model');
  await tap(/Pro MK3/);
  await look('Wizard: pairing');
  await tap('Next');
  await look('Wizard: library');
  await tap('Later');
  await look('Wizard: permissions');
  await tap('Open the dashboard');

  await look('Dashboard with no logger');
  await peek(look, 'Connection with no logger', /Searching/);
  for (const tab of ['Track', 'Analysis', 'Setup']) {
    await tap(new RegExp(tab), 'tab');
    await look(`${tab} with no logger`);
  }
}
