import { registerRootComponent } from 'expo';
import { AppRegistry } from 'react-native';
import type { Services } from '../platform/ports/services';
import { App } from './App';
import { launch } from './launch';

const Nothing = () => null;

/** The cockpit starts here, outside React, so that no screen's life or death touches the recording. */
export function start(services: Services) {
  const app = launch(services);
  // What an iPhone draws until it has a window: see plugins/withWindowlessStart.js.
  AppRegistry.registerComponent('windowless', () => Nothing);
  registerRootComponent(function Root() {
    return <App {...app} />;
  });
}
