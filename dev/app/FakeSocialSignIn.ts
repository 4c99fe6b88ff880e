// PLACEHOLDER: the owner replaces this file.
export class FakeSocialSignIn {
  providers = [];
  async requestCredential(): Promise<null> {
    return null;
  }
}
