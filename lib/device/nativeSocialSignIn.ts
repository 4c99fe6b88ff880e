// PLACEHOLDER: the owner replaces this file.
import type { SocialSignIn } from '../services/SocialSignIn';

export function createNativeSocialSignIn(settings: {
  googleWebClientId?: string;
  googleIosClientId?: string;
}): SocialSignIn {
  void settings;
  return { providers: [], requestCredential: async () => null };
}
