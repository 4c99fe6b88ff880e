export interface DeviceIdProvider {
  /** A stable id that selects a guest's question quota. It never authorises a read. */
  getDeviceId(): Promise<string>;
}
