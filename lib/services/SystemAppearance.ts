/** The colour scheme of what the system draws for the app, such as the share sheet. */
export interface SystemAppearance {
  /** `unspecified` follows the device's setting. */
  setColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
}
