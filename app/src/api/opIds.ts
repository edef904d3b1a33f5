import { getRandomValues } from 'expo-crypto';

// `randomUUID` needs a secure origin, which a home network is not.
export const newOpId = (): string =>
  Array.from(getRandomValues(new Uint32Array(4)), (part) => part.toString(36)).join('-');

export type WithOpId = <Request extends object>(request: Request) => Request & { opId: string };

/** Gives equal requests the same `opId`, so that saving again after a lost reply creates nothing twice. */
export function rememberOpIds(): WithOpId {
  const given = new Map<string, string>();
  return (request) => {
    const text = JSON.stringify(request);
    const opId = given.get(text) ?? newOpId();
    given.set(text, opId);
    return { ...request, opId };
  };
}
