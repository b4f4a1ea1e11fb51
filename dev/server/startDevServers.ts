import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { createProxyMiddleware } from 'http-proxy-middleware';

import { SCENARIO_DESCRIPTIONS } from '../scenarios/scenarioNames';
import { EXPO_CLI_PATH, PROJECT_DIRECTORY } from './paths';
import { startPreviewServer } from './previewServer';

function getPort(variableName: string, defaultPort: number): number {
  const value = process.env[variableName];
  const port = value ? Number(value) : defaultPort;
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new RangeError(`${variableName} must be an integer from 1 to 65535, received ${value}`);
  }
  return port;
}

function printScenarios(previewUrl: string): void {
  console.log(`\nScenarios, opened as ${previewUrl}/?scenario=NAME\n`);
  for (const [name, description] of Object.entries(SCENARIO_DESCRIPTIONS)) {
    console.log(`  ${name.padEnd(21)}${description}`);
  }
  console.log(`\nBrowser preview: ${previewUrl}\n`);
}

async function startDevServers(): Promise<void> {
  const metroPort = getPort('METRO_PORT', 8081);
  const previewServer = await startPreviewServer({
    port: getPort('PREVIEW_PORT', 8090),
    bundleUrl: '/dev/index.bundle?platform=web&dev=true',
    bundleHandler: createProxyMiddleware({ target: `http://127.0.0.1:${metroPort}`, ws: true }),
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
  await once(expoProcess, 'exit');
  await previewServer.close();
  process.exit(expoProcess.exitCode ?? 0);
}

startDevServers().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
