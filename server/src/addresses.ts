import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

export function isEveryInterface(host: string): boolean {
  return host === '0.0.0.0' || host === '::';
}

/** Where this machine itself reaches a server that listens on `host`. */
export function localUrl(host: string, port: number): string {
  if (isEveryInterface(host)) return `http://127.0.0.1:${port}`;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** Where other devices reach this machine. A home network's usual range comes before VPNs and containers. */
export function networkUrls(port: number): string[] {
  const atHome = (address: string): number => Number(address.startsWith('192.168.'));
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .sort((a, b) => atHome(b.address) - atHome(a.address))
    .map(({ address }) => localUrl(address, port));
}

/** The best address to put into a link when the operator has set no `PUBLIC_URL`. */
export function sharedUrl(host: string, port: number): string {
  return (isEveryInterface(host) ? networkUrls(port)[0] : undefined) ?? localUrl(host, port);
}
