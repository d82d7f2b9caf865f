import { registerRootComponent } from 'expo';
import type { Services } from '../platform/ports/services';
import { App } from './App';
import { launch } from './launch';

/** The cockpit starts here, outside React, so that no screen's life or death touches the recording. */
export function start(services: Services) {
  const app = launch(services);
  registerRootComponent(function Root() {
    return <App {...app} />;
  });
}
