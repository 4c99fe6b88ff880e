import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

interface FirebaseClientSettings {
  options: FirebaseOptions;
  persistence: Persistence;
  appName?: string;
}

export function createFirebaseClient(settings: FirebaseClientSettings): FirebaseClient {
  const app = initializeApp(settings.options, settings.appName);
  return {
    auth: initializeAuth(app, { persistence: settings.persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
