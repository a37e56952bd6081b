import {
  listBundleProblems,
  MAX_BYTECODE_BYTES,
  type BundleContents,
} from '../bundleRules';

function formatProblems(overrides: Partial<BundleContents>): string {
  const contents = { code: '', sourcePaths: [], bytecodeBytes: 0 };
  return listBundleProblems({ ...contents, ...overrides }).join('\n');
}

describe('listBundleProblems', () => {
  it('reports a source from dev/', () => {
    expect(formatProblems({ sourcePaths: ['dev/FakeBilling.ts'] })).toContain(
      'contains dev/FakeBilling.ts',
    );
  });

  it("accepts a package's own dev directory", () => {
    expect(
      formatProblems({ sourcePaths: ['node_modules/xstate/dev/index.js'] }),
    ).not.toContain('xstate');
  });

  it('accepts bytecode at the limit', () => {
    expect(formatProblems({ bytecodeBytes: MAX_BYTECODE_BYTES })).not.toContain(
      'bytecode',
    );
  });

  it('reports bytecode over the limit', () => {
    expect(formatProblems({ bytecodeBytes: MAX_BYTECODE_BYTES + 1 })).toContain(
      'the bytecode is 8000001 bytes',
    );
  });

  it('reports a bundle without compiled styles', () => {
    expect(formatProblems({ code: '' })).toContain('pair for: background');
  });

  it('reports only the colour variables that lack a dark value', () => {
    const problems = formatProblems({
      code: '"--background":{light:[250,251,252],dark:[15,23,42]},"--card":{light:[255,255,255]}',
    });

    expect(problems).toBe(
      'NativeWind compiled no light and dark pair for: card',
    );
  });
});
