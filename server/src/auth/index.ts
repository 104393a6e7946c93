import { authRoutes } from '@tele/contract/auth';
import type { ServerFeature } from '../platform/feature';
import { handlePublicRoute } from '../platform/http/handlers';
import { authRetentionJob } from './retention';
import { findSessionUserId, refreshTokens, signOut, type SessionLifetimes } from './sessions';
import { startSignIn } from './start-sign-in';
import { verifyCode } from './verify-code';

export interface AuthServices {
  sessionLifetimesMs: SessionLifetimes;
}

export function createAuthFeature({ sessionLifetimesMs }: AuthServices): ServerFeature {
  return {
    routes: [
      handlePublicRoute(authRoutes.startSignIn, ({ context, input }) =>
        startSignIn(context, input),
      ),
      handlePublicRoute(authRoutes.verifyCode, ({ context, input }) =>
        verifyCode(context, input, sessionLifetimesMs),
      ),
      handlePublicRoute(authRoutes.refreshTokens, ({ context, input }) =>
        refreshTokens(context, input),
      ),
      handlePublicRoute(authRoutes.checkSession, async ({ context, input }) => ({
        isActive: (await findSessionUserId(context, input.revocationToken)) !== undefined,
      })),
      handlePublicRoute(authRoutes.signOut, async ({ context, input }) => {
        await signOut(context, input.revocationToken);
        return {};
      }),
    ],
    jobs: [authRetentionJob],
  };
}
