// Must come first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { App } from './src/App';
import { expoServices } from './src/services/expo/expoServices';

function Root(): ReactElement {
  return <App services={expoServices} />;
}

// App hides the splash screen when it has something to show.
void preventAutoHideAsync();
registerRootComponent(Root);
