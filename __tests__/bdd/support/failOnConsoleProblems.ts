/** Fails each test that logs an error or a warning, including React's act warnings. */
export function failOnConsoleProblems(): void {
  for (const method of ['error', 'warn'] as const) {
    let spy: jest.SpyInstance;
    beforeEach(() => {
      spy = jest.spyOn(console, method);
    });
    afterEach(() => {
      const { calls } = spy.mock;
      spy.mockRestore();
      expect(calls).toEqual([]);
    });
  }
}
