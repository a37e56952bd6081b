import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { listBundleProblems } from './bundleRules';
import { formatLicenses, LICENSES_PATH } from './licenses';
import { resolveProjectPath } from './projectPaths';
import { buildBundles, type Bundle } from './reactNativeCli';

const HERMESC_PATH = resolveProjectPath(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Returns the size of the bytecode in bytes. */
function compileBundle({ filePath }: Bundle): number {
  const bytecodePath = `${filePath}.hbc`;
  // As in Xcode and Gradle, debug information goes to a source map, not into the bytecode.
  execFileSync(
    HERMESC_PATH,
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      filePath,
    ],
    { stdio: 'inherit' },
  );
  return fs.statSync(bytecodePath).size;
}

function checkBundle(bundle: Bundle): string[] {
  const { platform, filePath, sourcePaths } = bundle;
  const bytecodeBytes = compileBundle(bundle);
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${bytecodeBytes} bytes of Hermes bytecode`,
  );
  const code = fs.readFileSync(filePath, 'utf8');
  return listBundleProblems({ code, sourcePaths, bytecodeBytes }).map(
    problem => `${platform}: ${problem}`,
  );
}

const bundles = buildBundles();
const problems = bundles.flatMap(checkBundle);
if (fs.readFileSync(LICENSES_PATH, 'utf8') !== formatLicenses(bundles)) {
  problems.push('licenses.json is stale; run `npm run release:licenses`');
}
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
}
