import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { SCENARIO_DESCRIPTIONS } from '../scenarios/scenarioNames';
import { EXPO_CLI_PATH, PROJECT_DIRECTORY } from './paths';
import { startPreviewServer } from './previewServer';

const METRO_POLL_INTERVAL_MS = 250;

/** Expo would offer another port if its own were in use, and the proxy would not follow it. */
async function getAvailablePort(variableName: string, value: string): Promise<number> {
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new RangeError(`${variableName} must be an integer from 1 to 65535, received ${value}`);
  }
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch((error: unknown) => {
    throw new Error(
      `Port ${port} is unavailable. Set ${variableName} to another. ${String(error)}`,
    );
  });
  await once(server.close(), 'close');
  return port;
}

async function waitForMetro(metroUrl: string): Promise<void> {
  while (!(await fetch(`${metroUrl}/status`).catch(() => null))?.ok) {
    await sleep(METRO_POLL_INTERVAL_MS);
  }
}

function printScenarios(previewUrl: string): void {
  console.log(`\nScenarios, opened as ${previewUrl}/?scenario=NAME\n`);
  for (const [name, description] of Object.entries(SCENARIO_DESCRIPTIONS)) {
    console.log(`  ${name.padEnd(21)}${description}`);
  }
  console.log();
}

async function startDevServers(): Promise<void> {
  const metroPort = await getAvailablePort('METRO_PORT', process.env.METRO_PORT || '8081');
  const metroUrl = `http://127.0.0.1:${metroPort}`;
  const previewServer = await startPreviewServer({
    port: await getAvailablePort('PREVIEW_PORT', process.env.PREVIEW_PORT || '8090'),
    bundleUrl: '/dev/index.bundle?platform=web&dev=true',
    bundleHandler: express
      .Router()
      // The page can be opened before Metro has started.
      .get('/dev/index.bundle', async (_request, _response, next) => {
        await waitForMetro(metroUrl);
        next();
      })
      .use(createProxyMiddleware({ target: metroUrl, ws: true })),
  });
  printScenarios(previewServer.url);

  // Expo prints its QR code only when it inherits the terminal.
  const expoProcess = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--go', '--port', String(metroPort)],
    { cwd: PROJECT_DIRECTORY, stdio: 'inherit' },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => expoProcess.kill(signal));
  }
  void waitForMetro(metroUrl).then(() => {
    // Expo also prints a "Web" address, which serves the phone's entry point.
    console.log(`\nBrowser preview: ${previewServer.url} (use this, not Expo's Web address)\n`);
  });
  await once(expoProcess, 'exit');
  await previewServer.close();
  process.exit(expoProcess.exitCode ?? 0);
}

startDevServers().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
