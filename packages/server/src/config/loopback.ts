// Loopback is the only host to which the server allows unencrypted traffic.

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

export function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOSTNAME.test(new URL(url).hostname);
}
