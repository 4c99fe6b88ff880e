export type SocialProvider = 'google' | 'apple';

export interface SocialCredential {
  provider: SocialProvider;
  idToken: string;
  rawNonce?: string;
}

export interface SocialSignIn {
  /** The providers that are configured on this platform. */
  providers: SocialProvider[];
  /** Resolves to null when the user cancels. */
  requestCredential(provider: SocialProvider): Promise<SocialCredential | null>;
}
