import { parseArgs } from 'node:util';
import { build, type BuildOptions, context } from 'esbuild';
import { dependencies } from '../functions/package.json';

const { values, positionals } = parseArgs({
  options: { watch: { type: 'boolean' } },
  allowPositionals: true,
});

// A deploy uploads one directory, so domain/, locales/ and small libraries are bundled.
const options: BuildOptions = {
  entryPoints: positionals.slice(0, 1),
  outdir: positionals[1],
  bundle: true,
  sourcemap: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
  logLevel: 'warning',
};

if (values.watch) void context(options).then((builder) => builder.watch());
else build(options).catch(() => process.exit(1));
