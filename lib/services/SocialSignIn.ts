export type SocialProvider = 'google' | 'apple';

export interface SocialCredential {
  provider: SocialProvider;
  idToken: string;
  /** Apple only: the nonce whose SHA-256 is in `idToken`. */
  rawNonce?: string;
  /** Apple only: a single-use code with which the app's authorization can be revoked. */
  authorizationCode?: string;
}

export interface SocialSignIn {
  /** The providers that are configured on this platform. */
  providers: SocialProvider[];
  /** Resolves to null when the user cancels. */
  requestCredential(provider: SocialProvider): Promise<SocialCredential | null>;
}
