import path from 'node:path';
import { parseArgs, type ParseArgsConfig } from 'node:util';
import { InputError } from './content/ContentProblem';
import { BUNDLED_CONTENT_DIRECTORY } from './projectPaths';

const CONTENT_OPTION = 'content-directory';

interface CommandSyntax {
  scriptName: string;
  positionalNames?: string[];
  flagNames?: string[];
}

interface CommandArguments {
  contentDirectory: string;
  positionals: string[];
  hasFlag: (flagName: string) => boolean;
}

/** npm runs scripts in the project root and passes the caller's directory as INIT_CWD. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

function parseArguments({
  scriptName,
  positionalNames = [],
  flagNames = [],
}: CommandSyntax): CommandArguments {
  const config: ParseArgsConfig = {
    allowPositionals: true,
    options: {
      [CONTENT_OPTION]: { type: 'string', default: BUNDLED_CONTENT_DIRECTORY },
      ...Object.fromEntries(flagNames.map(name => [name, { type: 'boolean' }])),
    },
  };
  const { values, positionals } = parseArgs(config);
  if (positionals.length !== positionalNames.length) {
    const parameters = [
      ...positionalNames.map(name => `<${name}>`),
      ...flagNames.map(name => `[--${name}]`),
      `[--${CONTENT_OPTION} <directory>]`,
    ];
    throw new InputError(
      `Usage: npm run ${scriptName} -- ${parameters.join(' ')}`,
    );
  }
  return {
    contentDirectory: resolveArgumentPath(String(values[CONTENT_OPTION])),
    positionals,
    hasFlag: flagName => values[flagName] === true,
  };
}

/** Prints the lines that `handleCommand` returns, or its error with exit code 1. */
export async function runCommand(
  syntax: CommandSyntax,
  handleCommand: (commandArguments: CommandArguments) => Promise<string[]>,
): Promise<void> {
  try {
    const lines = await handleCommand(parseArguments(syntax));
    console.log(lines.join('\n'));
  } catch (error) {
    // Node's argument and file system errors have a code and a complete message.
    const isExpected =
      error instanceof InputError ||
      (error instanceof Error && 'code' in error);
    console.error(isExpected ? error.message : error);
    process.exitCode = 1;
  }
}
