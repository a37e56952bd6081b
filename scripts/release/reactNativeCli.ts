import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY, resolveProjectPath } from './projectPaths';

const OUTPUT_DIRECTORY = resolveProjectPath('build/bundles');

export interface Bundle {
  platform: 'ios' | 'android';
  filePath: string;
  /** The bundled modules, relative to the project directory. */
  sourcePaths: string[];
}

function runCli(cliArguments: string[]): string {
  return execFileSync(
    process.execPath,
    [resolveProjectPath('node_modules/react-native/cli.js'), ...cliArguments],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        DOBOTORE_RELEASE_CONFIG: 'scripts/release/placeholderConfig.json',
      },
    },
  );
}

function buildBundle(platform: Bundle['platform']): Bundle {
  const filePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${filePath}.map`;
  // Xcode and Gradle also leave minification to hermesc.
  runCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${filePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  const { sources }: { sources: string[] } = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8'),
  );
  const sourcePaths = sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source),
  );
  return { platform, filePath, sourcePaths };
}

/** Builds both production bundles with placeholder settings. */
export function buildBundles(): Bundle[] {
  // Sequential: each Metro start truncates NativeWind's output for every platform.
  return [buildBundle('ios'), buildBundle('android')];
}

/** The directories of the packages whose native code is linked into the app. */
export function listAutolinkedDirectories(): string[] {
  const config: { dependencies: Record<string, { root: string }> } = JSON.parse(
    runCli(['config']),
  );
  return Object.values(config.dependencies).map(({ root }) => root);
}
