export const DEV_PROJECT_ID = 'demo-noventa';
export const LOOPBACK_HOST = '127.0.0.1';
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };
export const METRO_PORT = 8081;

/** The base URL of the `pages` function, which serves the sign-in, invite and legal pages. */
export function getDevPublicBaseUrl(host: string): string {
  return `http://${host}:${EMULATOR_PORTS.functions}/${DEV_PROJECT_ID}/us-central1/pages`;
}
