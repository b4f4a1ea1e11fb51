import { getBundleProblems } from './bundleProblems';

function createBytecode(byteCount = 1_000) {
  return Buffer.concat([Buffer.from('c61fbc03c103191f', 'hex')], byteCount);
}

describe('getBundleProblems', () => {
  it('returns nothing when a dev directory belongs to a package', () => {
    const sourcePaths = ['/index.tsx', '/src/App.tsx', '/node_modules/library/dev/index.js'];

    expect(getBundleProblems(createBytecode(), sourcePaths)).toEqual([]);
  });

  it.each(['/dev/fakes/fakeDevice.ts', '/node_modules/react-native-web/dist/index.js'])(
    'names the module when the bundle contains %s',
    (sourcePath) => {
      expect(getBundleProblems(createBytecode(), ['/index.tsx', sourcePath])).toEqual([
        `Bundle contains development code: ${sourcePath}`,
      ]);
    },
  );

  it('reports the source map when its paths do not start at the project root', () => {
    expect(getBundleProblems(createBytecode(), ['/home/lotmark/index.tsx'])).toEqual([
      'Source map does not list /index.tsx',
    ]);
  });

  it('reports the format when the bundle is plain JavaScript', () => {
    expect(getBundleProblems(Buffer.from('var __DEV__=false'), ['/index.tsx'])).toEqual([
      'Bundle is not Hermes bytecode',
    ]);
  });

  it('reports the size when the bundle reaches 6 MB', () => {
    expect(getBundleProblems(createBytecode(6_000_000), ['/index.tsx'])).toEqual([
      'Bundle must be under 6000000 bytes, received 6000000',
    ]);
  });
});
