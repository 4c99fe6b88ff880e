import { act } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

/** Airplane mode for one app: reports the state and disconnects its Firestore client. */
export class FakeNetworkMonitor {
  isOnline = true;
  listeners = new Set();

  constructor(firestore) {
    this.firestore = firestore;
  }

  subscribe(onChange) {
    this.listeners.add(onChange);
    onChange(this.isOnline);
    return () => this.listeners.delete(onChange);
  }

  async setIsOnline(isOnline) {
    this.isOnline = isOnline;
    if (isOnline) await enableNetwork(this.firestore);
    act(() => this.listeners.forEach((listener) => listener(isOnline)));
    if (!isOnline) await disableNetwork(this.firestore);
  }
}
