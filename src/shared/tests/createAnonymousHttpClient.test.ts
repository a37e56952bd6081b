import { createAnonymousHttpClient } from '../infrastructure/createAnonymousHttpClient';

describe('createAnonymousHttpClient', () => {
  it('has a request timeout of 8 seconds', () => {
    expect(createAnonymousHttpClient('').defaults.timeout).toBe(8000);
  });
});
