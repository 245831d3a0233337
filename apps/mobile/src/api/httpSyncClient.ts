import createClient from 'openapi-fetch';
import type { components, paths } from './schema';
import { SyncError, type SyncClient } from './syncClient';

interface FetchResult<Data> {
  data?: Data;
  error?: components['schemas']['ErrorResponse'];
  response: Response;
}

async function unwrapResult<Data>(request: Promise<FetchResult<Data>>): Promise<Data> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    throw new SyncError('network', `The request failed: ${String(cause)}`);
  });
  if (response.ok) return data as Data;
  // A reverse proxy's error page has no `code`.
  if (!error?.code) throw new SyncError('serviceUnavailable', `HTTP status ${response.status}`);
  throw new SyncError(error.code, error.message, error.retryAfterSeconds ?? undefined);
}

function createHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Returns null without `serverUrl`, and for a release whose `serverUrl` is not HTTPS. */
export function createHttpSyncClient(
  serverUrl: string | undefined,
  { isRelease }: { isRelease: boolean },
): SyncClient | null {
  if (!serverUrl || (isRelease && !serverUrl.startsWith('https://'))) return null;
  const client = createClient<paths>({ baseUrl: serverUrl });
  return {
    requestCode: (email, signal) =>
      unwrapResult(client.POST('/auth/code', { body: { email }, signal })),
    verifyCode: (email, code, signal) =>
      unwrapResult(client.POST('/auth/verify', { body: { email, code }, signal })),
    revokeSession: (token, signal) =>
      unwrapResult(client.POST('/auth/logout', { headers: createHeaders(token), signal })),
    deleteAccount: (token, signal) =>
      unwrapResult(client.DELETE('/account', { headers: createHeaders(token), signal })),
    pushFavorites: (token, favorites, signal) =>
      unwrapResult(
        client.POST('/favorites/batch', {
          body: { favorites },
          headers: createHeaders(token),
          signal,
        }),
      ),
    pullFavorites: (token, query, signal) =>
      unwrapResult(
        client.GET('/favorites', { params: { query }, headers: createHeaders(token), signal }),
      ),
  };
}
