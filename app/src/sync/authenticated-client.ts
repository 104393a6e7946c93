import { ApiError, type RouteOutput } from '@tele/contract/api';
import { authRoutes, type SessionGrant } from '@tele/contract/auth';
import { SECOND_MS } from '@tele/contract/common';
import { v4 as generateUuid } from 'uuid';
import type { ApiClient } from './api-client';

export interface Credentials extends SessionGrant {
  /** Saved before a refresh is sent, so that it can be repeated when its response is lost. */
  pendingRotationId?: string;
}

export interface AuthenticatedClient extends ApiClient {
  getAccessToken(): string;
}

interface Options {
  client: ApiClient;
  credentials: Credentials;
  saveCredentials: (credentials: Credentials) => Promise<void>;
  onSessionEnded: () => void;
}

/** Every call waits for a refresh, an alert included. Abandoning one is safe: it can be repeated. */
const REFRESH_TIMEOUT_MS = 10 * SECOND_MS;

/** Adds the access token to each call, and refreshes it when the server answers 401. */
export function createAuthenticatedClient(options: Options): AuthenticatedClient {
  const { client, saveCredentials, onSessionEnded } = options;
  let { credentials } = options;
  let pendingRefresh: Promise<void> | undefined;
  let hasUnsavedCredentials = false;

  /** A full disk must not take the session offline, so a failed save is repeated at the next call. */
  async function trySaveCredentials(): Promise<void> {
    hasUnsavedCredentials = false;
    await saveCredentials(credentials).catch(() => {
      hasUnsavedCredentials = true;
    });
  }

  function updateCredentials(changes: Partial<Credentials>): Promise<void> {
    credentials = { ...credentials, ...changes };
    return trySaveCredentials();
  }

  async function rotateTokens(): Promise<void> {
    const { refreshToken, pendingRotationId: rotationId = generateUuid() } = credentials;
    await updateCredentials({ pendingRotationId: rotationId });
    try {
      const tokens = await client.callRoute(
        authRoutes.refreshTokens,
        { refreshToken, rotationId },
        { timeout: REFRESH_TIMEOUT_MS },
      );
      await updateCredentials({ ...tokens, pendingRotationId: undefined });
    } catch (error) {
      if (isUnauthenticatedError(error)) onSessionEnded();
      throw error;
    }
  }

  /** Calls that were refused with the same token share one rotation. */
  async function replaceAccessToken(refusedToken: string): Promise<void> {
    if (credentials.accessToken !== refusedToken) return;
    pendingRefresh ??= rotateTokens().finally(() => {
      pendingRefresh = undefined;
    });
    await pendingRefresh;
  }

  return {
    getAccessToken: () => credentials.accessToken,
    async callRoute(route, input, config) {
      const sendWithToken = (token: string): Promise<RouteOutput<typeof route>> =>
        client.callRoute(route, input, {
          ...config,
          headers: { ...config?.headers, Authorization: `Bearer ${token}` },
        });
      if (hasUnsavedCredentials) await trySaveCredentials();
      const { accessToken } = credentials;
      try {
        return await sendWithToken(accessToken);
      } catch (error) {
        if (!isUnauthenticatedError(error)) throw error;
        await replaceAccessToken(accessToken);
        return sendWithToken(credentials.accessToken);
      }
    },
  };
}

export function isUnauthenticatedError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'unauthenticated';
}
