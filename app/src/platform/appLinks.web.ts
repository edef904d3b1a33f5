export function linkPrefixes(): string[] {
  return [location.origin];
}

export function waitingLink(): string | null {
  return location.href;
}

export function forgetWaitingLink(): void {
  history.replaceState(null, '', '/');
}
