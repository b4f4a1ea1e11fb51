import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../dev/fakes/fakeServices';
import { renderApp } from '../tests/support/renderApp';

describe('App', () => {
  it('opens the list on Retry after the store could not be read', async () => {
    const services = createFakeServices();
    const stopFailing = services.device.failCalls(({ method }) => method === 'getAllKeys');
    const { press } = await renderApp({ services });
    expect(screen.getByText('Your inspections could not be opened')).toBeOnTheScreen();

    stopFailing();
    await press('Retry');

    expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
  });
});
