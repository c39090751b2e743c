import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';
import {useRef} from 'react';

import {endSessionAtom} from '@/atoms/session';
import {useServices} from '@/services';

import {ConnectionError, hasErrorCode} from './ApiError';
import {useSendRequest} from './ApiProvider';
import type {AuthSession} from './generated/schema';

export interface Credentials {
  email: string;
  password: string;
}

export type AuthMutation<Body> = UseMutationResult<AuthSession, Error, Body>;

export function useSignIn(): AuthMutation<Credentials> {
  const sendRequest = useSendRequest();
  return useMutation({
    mutationFn: body =>
      sendRequest((client, options) =>
        client.POST('/auth/login', {...options, body}),
      ),
  });
}

export function useSignUp(): AuthMutation<Credentials & {displayName: string}> {
  const sendRequest = useSendRequest();
  return useMutation({
    mutationFn: body =>
      sendRequest((client, options) =>
        client.POST('/auth/signup', {...options, body}),
      ),
  });
}

/** Resolves null when the user cancels Google's sheet. */
export function useGoogleSignIn(): UseMutationResult<
  AuthSession | null,
  Error,
  void
> {
  const sendRequest = useSendRequest();
  const {googleSignIn} = useServices();
  return useMutation({
    mutationFn: async () => {
      const idToken = await googleSignIn.requestIdToken();
      if (idToken === null) {
        return null;
      }
      return sendRequest((client, options) =>
        client.POST('/auth/google', {...options, body: {idToken}}),
      );
    },
  });
}

export function useRequestResetCode(): UseMutationResult<
  unknown,
  Error,
  {email: string}
> {
  const sendRequest = useSendRequest();
  return useMutation({
    mutationFn: body =>
      sendRequest((client, options) =>
        client.POST('/auth/password-reset', {...options, body}),
      ),
  });
}

export function useResetPassword(): AuthMutation<
  Credentials & {resetCode: string}
> {
  const sendRequest = useSendRequest();
  return useMutation({
    mutationFn: body =>
      sendRequest((client, options) =>
        client.POST('/auth/password-reset/confirm', {...options, body}),
      ),
  });
}

/** Works offline: the device discards the token whether or not it is revoked. */
export function useSignOut(): () => void {
  const sendRequest = useSendRequest();
  const endSession = useSetAtom(endSessionAtom);
  return () => {
    sendRequest((client, options) =>
      client.POST('/auth/logout', options),
    ).catch(() => undefined);
    endSession();
  };
}

/**
 * Resolves "unconfirmed" when a retry after a lost reply finds the token
 * revoked: the first request has probably deleted the account.
 */
export function useDeleteAccount(): UseMutationResult<
  'deleted' | 'unconfirmed',
  Error,
  void
> {
  const sendRequest = useSendRequest();
  const endSession = useSetAtom(endSessionAtom);
  const isReplyLost = useRef(false);
  return useMutation({
    mutationFn: async () => {
      try {
        await sendRequest((client, options) =>
          client.POST('/account/deletion', options),
        );
        return 'deleted';
      } catch (error) {
        if (isReplyLost.current && hasErrorCode(error, 'not_authenticated')) {
          return 'unconfirmed';
        }
        isReplyLost.current ||= error instanceof ConnectionError;
        throw error;
      }
    },
    onSuccess: () => {
      isReplyLost.current = false;
      endSession();
    },
  });
}
