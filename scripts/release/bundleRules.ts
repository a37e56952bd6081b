import { PALETTES, type ColorToken } from '../../src/shared/ui/theme/palette';

export const MAX_BYTECODE_BYTES = 8_000_000;

export interface BundleContents {
  code: string;
  sourcePaths: string[];
  bytecodeBytes: number;
}

function parseChannels(hexColor: string): number[] {
  return [...Buffer.from(hexColor.slice(1), 'hex')];
}

/** A colour variable of tailwind.config.js, as NativeWind compiles it. */
function formatCompiledVariable(token: ColorToken): string {
  const light = parseChannels(PALETTES.light[token]);
  const dark = parseChannels(PALETTES.dark[token]);
  return `"--${token}":{light:[${light}],dark:[${dark}]}`;
}

export function listBundleProblems({
  code,
  sourcePaths,
  bytecodeBytes,
}: BundleContents): string[] {
  const problems = sourcePaths
    .filter(sourcePath => sourcePath.startsWith('dev/'))
    .map(sourcePath => `the bundle contains ${sourcePath}`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    problems.push(
      `the bytecode is ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  // NativeWind omits a variable that no class uses. Every screen uses `background`.
  const missingTokens = (Object.keys(PALETTES.light) as ColorToken[])
    .filter(token => token === 'background' || code.includes(`"--${token}"`))
    .filter(token => !code.includes(formatCompiledVariable(token)));
  if (missingTokens.length > 0) {
    problems.push(
      `NativeWind compiled no light and dark pair for: ${missingTokens}`,
    );
  }
  return problems;
}
