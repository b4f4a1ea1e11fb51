import type * as TarStreams from './tarStreams';

/**
 * Evaluates modern-tar on first use, not at launch. Metro may turn `import()` into a chunk that is
 * fetched over the network, whereas `require` stays in the bundle.
 */
export function loadTarStreams(): typeof TarStreams {
  return require('./tarStreams') as typeof TarStreams;
}
