import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  getFirestore,
  onSnapshot,
  query,
  where,
} from 'firebase/firestore';

import {
  type PushPayload,
  pushPayloadSchema,
  type PushTarget,
  type PushToken,
} from '../../domain/notifications/push';
import type { FirebaseClient } from '../../lib/api/client';
import {
  PUSH_PERMISSIONS,
  type PushGateway,
  type PushPermission,
} from '../../lib/services/PushGateway';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '../emulators';
import { getRecordedPushesPath } from '../recordedPushes';

const PERMISSION_KEY = 'dev.pushPermission';
const TOKEN_KEY = 'dev.pushToken';

/** Changes the permission, as the system settings would. */
export function setFakePushPermission(permission: PushPermission): Promise<void> {
  return AsyncStorage.setItem(PERMISSION_KEY, permission);
}

/** Grants permission on request, and reads the sends that the server's fake gateway records. */
export class FakePushGateway implements PushGateway {
  private readonly firebase: FirebaseClient;
  private readonly createdAt = new Date();
  private tapHandler: ((target: PushTarget) => void) | null = null;
  private launchTarget: PushTarget | null = null;

  constructor(firebase: FirebaseClient) {
    this.firebase = firebase;
  }

  async configureChannel(): Promise<void> {}

  async getPermission(): Promise<PushPermission> {
    const storedValue = await AsyncStorage.getItem(PERMISSION_KEY);
    return PUSH_PERMISSIONS.find((permission) => permission === storedValue) ?? 'undetermined';
  }

  async requestPermission(): Promise<PushPermission> {
    if ((await this.getPermission()) === 'undetermined') await setFakePushPermission('granted');
    return this.getPermission();
  }

  async register(): Promise<PushToken> {
    const value = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `fake-${nanoid()}`;
    await AsyncStorage.setItem(TOKEN_KEY, value);
    return { platform: 'android', value };
  }

  onTokenChange(): () => void {
    return () => {};
  }

  onReceive(handler: (target: PushTarget) => void): () => void {
    this.tapHandler = handler;
    if (this.launchTarget) handler(this.launchTarget);
    this.launchTarget = null;
    return () => {
      this.tapHandler = null;
    };
  }

  /** A tap while the app is closed is reported at the next launch. */
  replayTap(target: PushTarget): void {
    if (this.tapHandler) this.tapHandler(target);
    else this.launchTarget = target;
  }

  subscribeToSends(tokenValue: string, onSend: (payload: PushPayload) => void): () => void {
    const { app, emulatorConfig } = this.firebase.auth;
    const ownerApp = initializeApp(app.options, nanoid());
    const firestore = getFirestore(ownerApp);
    const host = emulatorConfig?.host ?? LOOPBACK_HOST;
    // The emulator's `owner` token bypasses firestore.rules, which therefore needs no entry.
    connectFirestoreEmulator(firestore, host, EMULATOR_PORTS.firestore, { mockUserToken: 'owner' });

    const sends = collection(firestore, getRecordedPushesPath(tokenValue));
    const newSends = query(sends, where('sentAt', '>=', this.createdAt));
    const unsubscribe = onSnapshot(newSends, (snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        if (type === 'added') onSend(pushPayloadSchema.parse(doc.data()));
      }
    });
    return () => {
      unsubscribe();
      void deleteApp(ownerApp);
    };
  }
}
