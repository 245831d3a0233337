import { createHttpSyncClient } from '../httpSyncClient';

const SERVER_URL = 'https://sync.example.com';
const { signal } = new AbortController();

function createClient(respond: () => Promise<Response>) {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(respond);
  const client = createHttpSyncClient(SERVER_URL, { isRelease: true })!;
  return { client, getRequest: () => fetchSpy.mock.calls[0]?.[0] as Request };
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [undefined, false, false],
  ['', false, false],
  ['http://localhost:8000', true, false],
  ['http://localhost:8000', false, true],
  [SERVER_URL, true, true],
])('address %s with isRelease %s gives a client: %s', (serverUrl, isRelease, hasClient) => {
  expect(createHttpSyncClient(serverUrl, { isRelease }) !== null).toBe(hasClient);
});

test('a pull sends the token and the URL-encoded cursor', async () => {
  const { client, getRequest } = createClient(async () => new Response('{}'));
  await client.pullFavorites('secret', { since: '2026-05-01T10:00:00+00:00' }, signal);
  expect(getRequest().url).toBe(`${SERVER_URL}/favorites?since=2026-05-01T10%3A00%3A00%2B00%3A00`);
  expect(getRequest().headers.get('Authorization')).toBe('Bearer secret');
});

test.each([
  [
    429,
    '{"code":"rateLimited","message":"","retryAfterSeconds":90}',
    { code: 'rateLimited', retryAfterSeconds: 90 },
  ],
  [502, '<html>Bad Gateway</html>', { code: 'serviceUnavailable' }],
  [200, '<html>Wi-Fi login</html>', { code: 'network' }],
])('status %d with body %s is an error', async (status, body, expectedError) => {
  const { client } = createClient(async () => new Response(body, { status }));
  await expect(client.pullFavorites('secret', {}, signal)).rejects.toMatchObject(expectedError);
});

test('a failed connection is a network error', async () => {
  const { client } = createClient(() => Promise.reject(new TypeError('Network request failed')));
  await expect(client.requestCode('a@example.com', signal)).rejects.toMatchObject({
    code: 'network',
  });
});
