import { readFile } from 'node:fs/promises';

import { test as baseTest, expect, type Page } from '@playwright/test';

export { expect };

/** Data and blob URLs have no host. */
function isExternalUrl(url: URL) {
  return url.hostname !== '' && url.hostname !== '127.0.0.1';
}

/** Fails on a console error, an uncaught exception or a request that would leave loopback. */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const externalUrls: string[] = [];
    const errorMessages: string[] = [];
    await context.route(isExternalUrl, (route) => {
      externalUrls.push(route.request().url());
      return route.abort();
    });
    await context.routeWebSocket(isExternalUrl, (socket) => {
      externalUrls.push(socket.url());
    });
    context.on('weberror', (webError) => errorMessages.push(String(webError.error().stack)));
    context.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });

    await runTest(context);

    expect(externalUrls, 'requests that left loopback').toEqual([]);
    expect(errorMessages, 'console errors').toEqual([]);
  },
});

/** Presses the button and returns the file that the preview downloads in place of sharing it. */
export async function downloadSharedFile(page: Page, buttonName = 'Share') {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName, exact: true }).click(),
  ]);
  const filePath = await download.path();
  return { fileName: download.suggestedFilename(), filePath, bytes: await readFile(filePath) };
}
