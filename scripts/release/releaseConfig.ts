import fs from 'node:fs';
import { object, string, ValidationError, type ObjectSchema } from 'yup';
import type { AppConfig } from '../../src/shared/application/AppConfig';
import { resolveProjectPath } from './projectPaths';

const MISSING_VALUE_MESSAGE = '${path} is missing';
const EMPTY_OPTION_MESSAGE = '${path} is empty; remove the key or set a value';
const UNKNOWN_KEY_MESSAGE = '${path} has unknown keys: ${unknown}';

function isHttpsUrl(value: string): boolean {
  return /^https:\/\/\S+$/.test(value) && URL.canParse(value);
}

const text = string().trim('${path} must not start or end with whitespace');
const requiredText = text.required(MISSING_VALUE_MESSAGE);
const httpsUrl = string().test(
  'https-url',
  '${path} must be an https URL, got ${value}',
  value => !value || isHttpsUrl(value),
);
const requiredHttpsUrl = httpsUrl.required(MISSING_VALUE_MESSAGE);

const releaseConfigSchema: ObjectSchema<AppConfig> = object({
  apiUrl: requiredHttpsUrl,
  ratesUrl: httpsUrl.min(1, EMPTY_OPTION_MESSAGE),
  oidc: object({
    issuer: requiredHttpsUrl,
    clientId: requiredText,
    audience: text.min(1, EMPTY_OPTION_MESSAGE),
    accountUrl: requiredHttpsUrl,
  })
    .noUnknown(UNKNOWN_KEY_MESSAGE)
    .required(MISSING_VALUE_MESSAGE),
  seller: object({
    name: requiredText,
    representative: requiredText,
    address: requiredText,
    phone: requiredText,
    email: requiredText.email('${path} must be an email address, got ${value}'),
  })
    .noUnknown(UNKNOWN_KEY_MESSAGE)
    .required(MISSING_VALUE_MESSAGE),
})
  .noUnknown(UNKNOWN_KEY_MESSAGE)
  .label('the top level');

function listProblems(filePath: string): string[] {
  if (!fs.existsSync(filePath)) {
    return ['the file does not exist; copy release.config.example.json'];
  }
  try {
    // Strict, because the bundle embeds the file as written, with no casts.
    releaseConfigSchema.validateSync(
      JSON.parse(fs.readFileSync(filePath, 'utf8')),
      { strict: true, abortEarly: false },
    );
    return [];
  } catch (error) {
    return ValidationError.isError(error) ? error.errors : [String(error)];
  }
}

/** Returns the absolute path of `file`, or throws with every invalid setting in it. */
export function resolveReleaseConfig(file = 'release.config.json'): string {
  const filePath = resolveProjectPath(file);
  const problems = listProblems(filePath);
  if (problems.length > 0) {
    throw new Error(
      [
        `Invalid release configuration ${file} (see docs/release.md):`,
        ...problems.map(problem => `  - ${problem}`),
      ].join('\n'),
    );
  }
  return filePath;
}
