import { format } from 'node:util';

import { cleanupAsync, configure } from '@testing-library/react-native/pure';

// Rendering the whole app can take seconds on a slow CI runner.
configure({ asyncUtilTimeout: 15_000 });

// A warning fails its test. A test that expects one replaces the method with `jest.spyOn`.
const consoleMessages: string[] = [];

beforeEach(() => {
  console.error = console.warn = (...values: unknown[]) => consoleMessages.push(format(...values));
});

afterEach(async () => {
  // The library's own hook yields before it unmounts, which lets a timer render outside `act`.
  await cleanupAsync();
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n\n')}`);
});
