// PLACEHOLDER: the owner replaces this file.
export class FakePushGateway {
  constructor(firebase: unknown) {
    void firebase;
  }
}
