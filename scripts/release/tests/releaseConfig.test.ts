import path from 'node:path';
import { createTemporaryDirectory } from '../../../__tests__/utils/temporaryFiles';
import validConfig from '../placeholderConfig.json';
import { resolveReleaseConfig } from '../releaseConfig';

function writeConfigText(text: string): string {
  const directory = createTemporaryDirectory({ 'config.json': text });
  return path.join(directory, 'config.json');
}

function writeConfig(overrides: object): string {
  return writeConfigText(JSON.stringify({ ...validConfig, ...overrides }));
}

describe('resolveReleaseConfig', () => {
  const { oidc, seller } = validConfig;

  it('accepts a configuration with the optional settings', () => {
    const filePath = writeConfig({
      ratesUrl: 'https://cdn.invalid/rates.json',
      oidc: { ...oidc, audience: 'api' },
    });

    expect(resolveReleaseConfig(filePath)).toBe(filePath);
  });

  it.each([
    ['apiUrl is missing', { apiUrl: undefined }],
    ['apiUrl must be an https URL', { apiUrl: 'http://api.invalid' }],
    ['apiUrl must be an https URL', { apiUrl: 'https://api.invalid ' }],
    ['apiUrl must be an https URL', { apiUrl: 'https://:443' }],
    ['ratesUrl must be an https URL', { ratesUrl: 'http://cdn.invalid' }],
    ['ratesUrl is empty', { ratesUrl: '' }],
    ['unknown keys: rateUrl', { rateUrl: 'https://cdn.invalid' }],
    ['oidc is missing', { oidc: undefined }],
    ['oidc.issuer must be an https', { oidc: { ...oidc, issuer: 'issuer' } }],
    ['seller.name must not start', { seller: { ...seller, name: '\u3000' } }],
    ['seller.phone must be a `string`', { seller: { ...seller, phone: 1 } }],
    ['seller.email must be an email', { seller: { ...seller, email: 'a' } }],
  ])('reports "%s" for case %#', (expectedMessage, overrides) => {
    const filePath = writeConfig(overrides);

    expect(() => resolveReleaseConfig(filePath)).toThrow(expectedMessage);
  });

  it('lists all nine settings of the unfilled example', () => {
    expect(() => resolveReleaseConfig('release.config.example.json')).toThrow(
      /:(\n {2}- \S+ is missing){9}$/,
    );
  });

  it('names the example when the file does not exist', () => {
    expect(() => resolveReleaseConfig('absent.json')).toThrow(
      'copy release.config.example.json',
    );
  });

  it('names the file that has a syntax error', () => {
    expect(() => resolveReleaseConfig(writeConfigText('{'))).toThrow(
      /config\.json.*SyntaxError/s,
    );
  });
});
