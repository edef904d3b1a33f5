import { createURL, getLinkingURL } from 'expo-linking';
import { serverUrl } from './serverUrl';

let linkOfLastUser: string | null = null;

export function linkPrefixes(): string[] {
  return [createURL('/'), serverUrl];
}

/** The latest link that opened the app, also one that came while the user was signing in. */
export function waitingLink(): string | null {
  const link = getLinkingURL();
  return link === linkOfLastUser ? null : link;
}

export function forgetWaitingLink(): void {
  linkOfLastUser = getLinkingURL();
}
