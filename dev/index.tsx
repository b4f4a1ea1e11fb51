// The entry point of the browser preview. A phone runs ../index.tsx instead.
import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createBrowserServices } from './browser/browserServices';
import { emulateDisplay, preventClippedViewScrolling } from './browser/displayEmulation';
import { parsePreviewOptions } from './browser/previewOptions';
import { showLaunchError } from './browser/splashScreen';
import { startScenario } from './scenarios/startScenario';

async function startPreview(): Promise<void> {
  const options = parsePreviewOptions(location.search);
  emulateDisplay(options.fontScale);
  preventClippedViewScrolling();
  const services = await startScenario(options, createBrowserServices(options));
  registerRootComponent(() => <App services={services} />);
}

startPreview().catch((error: unknown) => {
  console.error(error);
  showLaunchError(error);
});
