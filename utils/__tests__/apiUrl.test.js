import { resolveApiUrl } from '../apiUrl';

it("defaults to Metro's computer in development", () => {
  expect(resolveApiUrl({ metroHost: 'laptop.local:8081', isDevelopment: true })).toBe(
    'http://laptop.local:4000',
  );
});

it('accepts an HTTPS address in a release', () => {
  expect(resolveApiUrl({ configuredUrl: 'https://api.example.org/', isDevelopment: false })).toBe(
    'https://api.example.org',
  );
});

it.each([undefined, 'http://api.example.org'])('refuses %s in a release', (configuredUrl) => {
  expect(() => resolveApiUrl({ configuredUrl, isDevelopment: false })).toThrow('https://');
});
