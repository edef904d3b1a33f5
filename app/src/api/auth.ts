import type { CodeRequestInput, CodeSent, Session, VerifyInput } from '@attendance/core/contract';
import { request } from './http';

// Handing the code to a mail server can take a while.
const MAIL_PATIENCE_MS = 20_000;

export const requestCode = (data: CodeRequestInput): Promise<CodeSent> =>
  request('POST', '/auth/code', { data, timeout: MAIL_PATIENCE_MS });

export const verifyCode = (data: VerifyInput): Promise<Session> => request('POST', '/auth/verify', { data });

export const revokeSession = (token: string): Promise<void> => request('POST', '/auth/sign-out', { token });

export const checkHealth = (): Promise<void> => request('GET', '/health');
