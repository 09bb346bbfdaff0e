import { resolveApiUrl } from './resolve-api-url';

describe('resolveApiUrl', () => {
  it("combines the bundler's host with the API's port", () => {
    expect(resolveApiUrl('http://127.0.0.1:8000', 'laptop.local:8081')).toBe(
      'http://laptop.local:8000',
    );
  });

  it('keeps the embedded address when the bundler has no host', () => {
    expect(resolveApiUrl('http://127.0.0.1:8000', undefined)).toBe('http://127.0.0.1:8000');
  });
});
