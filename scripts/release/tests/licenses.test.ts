import { createTemporaryDirectory } from '../../../__tests__/utils/temporaryFiles';
import {
  createLicenseIndex,
  listPackageDirectories,
  readPackage,
} from '../licenses';

const MANIFEST = { name: 'alpha', version: '1.0.0', license: 'MIT' };

function writePackage(overrides: object, files = {}): string {
  return createTemporaryDirectory({
    'package.json': JSON.stringify({ ...MANIFEST, ...overrides }),
    ...files,
  });
}

describe('listPackageDirectories', () => {
  it('maps each module to its innermost package', () => {
    expect(
      listPackageDirectories([
        'src/app/App.tsx',
        'node_modules/alpha/index.js',
        'node_modules/alpha/dist/util.js',
        'node_modules/alpha/node_modules/@scope/beta/index.js',
      ]),
    ).toEqual([
      'node_modules/alpha',
      'node_modules/alpha/node_modules/@scope/beta',
    ]);
  });
});

describe('readPackage', () => {
  it('joins the licence and notice files', () => {
    const directory = writePackage({}, { 'LICENSE.md': 'a\n', NOTICE: 'b\n' });

    expect(readPackage(directory).text).toBe('a\n\nb');
  });

  it("uses the standard text and the author's name without a licence file", () => {
    const directory = writePackage({ author: 'A. Author <a@author.invalid>' });

    expect(readPackage(directory).text).toContain(
      'Copyright (c) A. Author\n\nPermission is hereby granted',
    );
  });

  it('rejects a package that declares no licence', () => {
    expect(() => readPackage(writePackage({ license: undefined }))).toThrow(
      'alpha has no "license" field',
    );
  });
});

describe('createLicenseIndex', () => {
  it('sorts packages and stores duplicates once', () => {
    const alpha = { ...MANIFEST, text: 'shared' };
    const beta = { ...MANIFEST, name: 'beta', text: 'distinct' };
    const gamma = { ...alpha, name: 'gamma' };

    expect(createLicenseIndex([gamma, alpha, beta, alpha])).toEqual({
      packages: [
        { ...MANIFEST, textIndex: 0 },
        { ...MANIFEST, name: 'beta', textIndex: 1 },
        { ...MANIFEST, name: 'gamma', textIndex: 0 },
      ],
      texts: ['shared', 'distinct'],
    });
  });
});
