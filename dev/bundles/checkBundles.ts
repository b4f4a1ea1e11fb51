import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { EXPO_CLI_PATH } from '../server/paths';
import { getBundleProblems } from './bundleProblems';

const OUTPUT_DIRECTORY = 'build/bundles';
const PLATFORMS = ['ios', 'android'] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readOutputFile(relativePath: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

execFileSync(
  process.execPath,
  [
    EXPO_CLI_PATH,
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  { stdio: 'inherit' },
);

const { fileMetadata } = JSON.parse(readOutputFile('metadata.json').toString()) as ExportMetadata;
for (const platform of PLATFORMS) {
  const bundlePath = fileMetadata[platform].bundle;
  const bytes = readOutputFile(bundlePath);
  const sourceMap = JSON.parse(readOutputFile(`${bundlePath}.map`).toString()) as {
    sources: string[];
  };
  console.log(`${platform}: ${bytes.length} bytes, ${sourceMap.sources.length} modules`);
  for (const problem of getBundleProblems(bytes, sourceMap.sources)) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
