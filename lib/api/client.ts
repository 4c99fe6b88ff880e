import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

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
