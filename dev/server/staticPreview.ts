import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import express from 'express';

import { EXPO_CLI_PATH, PROJECT_DIRECTORY } from './paths';
import { startPreviewServer, type PreviewServer } from './previewServer';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'preview');

/** Writes the preview's production bundle and its assets to build/preview. */
export async function buildStaticPreview(): Promise<void> {
  const options = {
    '--platform': 'web',
    '--dev': 'false',
    '--entry-file': 'dev/index.tsx',
    '--bundle-output': path.join(OUTPUT_DIRECTORY, 'preview.js'),
    '--assets-dest': OUTPUT_DIRECTORY,
  };
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export:embed', ...Object.entries(options).flat()],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
}

/** Serves the output of `buildStaticPreview` on a free port. */
export function serveStaticPreview(): Promise<PreviewServer> {
  return startPreviewServer({
    port: 0,
    bundleUrl: '/preview.js',
    bundleHandler: express.static(OUTPUT_DIRECTORY),
  });
}
