import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findDevContent } from './findDevContent';

let directory;
beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'mahog-release-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function writeBundle(code, sources) {
  writeFileSync(join(directory, 'index.js'), code);
  writeFileSync(
    join(directory, 'index.js.map'),
    JSON.stringify({ version: 3, sources, mappings: '' }),
  );
}

test.each(['/dev/push/createLocalPush.ts', '../../dev/index.ts', '/test/support/samples.ts'])(
  'reports the bundled module %s',
  (source) => {
    writeBundle('', [source]);
    expect(findDevContent(directory)).toEqual([expect.stringContaining(source)]);
  },
);

test('reports a test login in the code', () => {
  writeBundle('"buyer@mahog.test"', []);
  expect(findDevContent(directory)).toEqual([expect.stringContaining('@mahog.test')]);
});

test("ignores a dependency's own dev directory", () => {
  writeBundle('', ['/app/App.tsx', '/node_modules/library/dev/index.js']);
  expect(findDevContent(directory)).toEqual([]);
});

test('throws if the directory has no bundle', () => {
  expect(() => findDevContent(directory)).toThrow('No bundle found');
});
