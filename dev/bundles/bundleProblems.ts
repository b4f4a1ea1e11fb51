const HERMES_MAGIC_NUMBER = Buffer.from('c61fbc03c103191f', 'hex');
const MAX_BUNDLE_BYTE_COUNT = 6_000_000;
const ENTRY_POINT_PATH = '/index.tsx';
const DEVELOPMENT_PATH_PATTERN =
  /^\/(benchmarks|dev|tests|node_modules\/(react-dom|react-native-web))\//;

/** `sourcePaths` are the `sources` of the bundle's source map, which start at the project root. */
export function getBundleProblems(bytes: Buffer, sourcePaths: readonly string[]): string[] {
  const problems = sourcePaths
    .filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath))
    .map((sourcePath) => `Bundle contains development code: ${sourcePath}`);
  // If the source map's path format changes, the pattern above matches nothing.
  if (!sourcePaths.includes(ENTRY_POINT_PATH)) {
    problems.push(`Source map does not list ${ENTRY_POINT_PATH}`);
  }
  if (!bytes.subarray(0, HERMES_MAGIC_NUMBER.length).equals(HERMES_MAGIC_NUMBER)) {
    problems.push('Bundle is not Hermes bytecode');
  }
  if (bytes.length >= MAX_BUNDLE_BYTE_COUNT) {
    problems.push(`Bundle must be under ${MAX_BUNDLE_BYTE_COUNT} bytes, received ${bytes.length}`);
  }
  return problems;
}
