import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../../dev/emulators';

export default function configureTestProcess() {
  process.env.TZ = 'UTC';
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;
}
