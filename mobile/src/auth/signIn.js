import { useMutation } from '@tanstack/react-query';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { router } from 'expo-router';
import { useRef } from 'react';

import { ApiError, useApiClient, useApiUrl } from '../api';
import { useTheme } from '../theme';
import { useSession } from './SessionContext';

const CLIENT_ID = 'staytale-app';
const CALLBACK_ROUTE = 'sign-in-callback';

/**
 * Returns the mutation that opens the server's sign-in pages (authorization code with PKCE) and
 * passes their redirect to the callback route. Its variable is the role chosen on Welcome, if any.
 */
export function useStartSignIn() {
  const apiUrl = useApiUrl();
  const { dark, colors } = useTheme();
  const setPendingSignIn = useSession((session) => session.setPendingSignIn);

  return useMutation({
    async mutationFn(intendedRole) {
      const discovery = { authorizationEndpoint: `${apiUrl}/auth/authorize` };
      const request = new AuthRequest({
        clientId: CLIENT_ID,
        redirectUri: makeRedirectUri({ path: CALLBACK_ROUTE }),
        extraParams: { theme: dark ? 'dark' : 'light' },
      });
      const url = await request.makeAuthUrlAsync(discovery);
      const { state, codeVerifier, redirectUri } = request;
      setPendingSignIn({ state, codeVerifier, redirectUri, intendedRole });
      const { params } = await request.promptAsync(discovery, {
        url,
        // The pages keep no login cookie, so iOS need not ask to share Safari's.
        preferEphemeralSession: true,
        toolbarColor: colors.background,
      });
      if (params) router.navigate({ pathname: `/${CALLBACK_ROUTE}`, params });
    },
  });
}

/** Returns the mutation that exchanges the redirect's `{code, state}` for a session. */
export function useCompleteSignIn() {
  const client = useApiClient();
  const pendingSignIn = useSession((session) => session.pendingSignIn);
  const startSession = useSession((session) => session.startSession);
  // A code is single-use, so a retry after a successful exchange must reuse its token.
  const tokenRef = useRef(null);

  return useMutation({
    async mutationFn({ code, state }) {
      if (!code || !pendingSignIn || state !== pendingSignIn.state) {
        const message = 'That sign-in has expired or was started somewhere else.';
        throw new ApiError({ status: 400, code: 'state_mismatch', message });
      }
      const { codeVerifier, redirectUri, intendedRole } = pendingSignIn;
      const body = { code, codeVerifier, redirectUri };
      tokenRef.current ??= (await client.POST('/auth/session', { body })).data.token;
      await startSession(tokenRef.current, intendedRole);
    },
  });
}
