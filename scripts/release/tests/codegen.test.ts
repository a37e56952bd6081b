import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from '../../../__tests__/utils/temporaryFiles';
import { PROJECT_DIRECTORY, resolveProjectPath } from '../projectPaths';

const outputDirectory = createTemporaryDirectory();

function readGeneratedFile(fileName: string): string {
  const file = fs
    .readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .find(entry => path.basename(entry) === fileName);
  if (!file) {
    throw new Error(`Codegen did not generate ${fileName}.`);
  }
  return fs.readFileSync(path.join(outputDirectory, file), 'utf8');
}

function readProjectFile(file: string): string {
  return fs.readFileSync(resolveProjectPath(file), 'utf8');
}

function listObjectiveCMethods(source: string): string[] {
  const signatures = source.match(/^- \(void\)[^;{]+\)reject\b/gm) ?? [];
  return signatures.map(signature => signature.replace(/\s+/g, ' '));
}

describe("React Native's codegen", () => {
  beforeAll(() => {
    execFileSync(process.execPath, [
      resolveProjectPath(
        'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      ),
      `--path=${PROJECT_DIRECTORY}`,
      `--outputPath=${outputDirectory}`,
      '--targetPlatform=all',
    ]);
  });

  it('declares the methods that the Kotlin module overrides', () => {
    const javaSignatures =
      readGeneratedFile('NativeStoreBillingSpec.java').match(
        /(?<=abstract void ).+(?=;)/g,
      ) ?? [];
    const kotlinSignatures = readProjectFile(
      'android/app/src/main/java/jp/dobotore/app/billing/StoreBillingModule.kt',
    ).match(/(?<=override fun ).+Promise\)/g);

    expect(kotlinSignatures).toEqual(
      javaSignatures.map(signature =>
        signature.replace(/(\w+) (\w+)/g, '$2: $1'),
      ),
    );
  });

  it('declares the methods that the Objective-C++ module implements', () => {
    const expectedMethods = listObjectiveCMethods(
      readGeneratedFile('DobotoreSpecs.h'),
    );
    const source = readProjectFile(
      'ios/Dobotore/Billing/StoreBillingModule.mm',
    );

    expect(expectedMethods).not.toEqual([]);
    expect(listObjectiveCMethods(source)).toEqual(expectedMethods);
  });

  it('registers the iOS module', () => {
    expect(readGeneratedFile('RCTModuleProviders.mm')).toContain(
      '@"NativeStoreBilling": @"StoreBillingModule"',
    );
  });
});
