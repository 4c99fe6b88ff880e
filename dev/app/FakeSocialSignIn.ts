import type {
  SocialCredential,
  SocialProvider,
  SocialSignIn,
} from '../../lib/services/SocialSignIn';
import type { TestLogin } from '../testLogins';

/** The Auth emulator accepts a JSON claim set in place of a signed Google ID token. */
function createEmulatorCredential({ userId, email }: TestLogin): SocialCredential {
  const claims = { sub: userId, email, email_verified: true };
  return { provider: 'google', idToken: JSON.stringify(claims) };
}

/** Answers either provider's button with the test login chosen in `TestLoginPicker`. */
export class FakeSocialSignIn implements SocialSignIn {
  readonly providers: SocialProvider[] = ['google', 'apple'];
  /** Set by the mounted picker. Resolves to null when the picker is closed. */
  pickLogin: (() => Promise<TestLogin | null>) | null = null;

  async requestCredential(): Promise<SocialCredential | null> {
    if (!this.pickLogin) throw new Error('requestCredential requires a mounted TestLoginPicker');
    const login = await this.pickLogin();
    return login && createEmulatorCredential(login);
  }
}
