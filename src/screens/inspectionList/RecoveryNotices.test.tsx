import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { buildInspection } from '../../../tests/builders/inspectionBuilders';
import { renderApp } from '../../../tests/support/renderApp';
import { INSPECTION_KEY_PREFIX, SNAPSHOT_KEY_PREFIX } from '../../storage/storedValues';

describe('unreadable records', () => {
  it.each([
    [INSPECTION_KEY_PREFIX, '1 inspection could not be read'],
    [SNAPSHOT_KEY_PREFIX, '1 unfinished form could not be read'],
  ])(
    'reports a corrupt value under %s beside the readable inspections',
    async (keyPrefix, expectedTitle) => {
      const services = createFakeServices();
      services.device.storedValues.set(`${keyPrefix}corrupt`, '{"schemaVer');

      await renderApp({ services, inspections: [buildInspection({ title: 'Mugs' })] });

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(screen.getByText('Mugs')).toBeOnTheScreen();
    },
  );
});
