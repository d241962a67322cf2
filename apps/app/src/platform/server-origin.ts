/** The server that a phone build talks to, set when it is built. */
export function serverOrigin(): string {
  return process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8080';
}
