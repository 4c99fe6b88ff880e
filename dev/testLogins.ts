export interface TestLogin {
  /** Both the Auth uid and the subject of the emulated Google credential. */
  userId: string;
  email: string;
  displayName: string;
  role: 'free' | 'premium' | 'poolOwner';
}

export const TEST_LOGINS: TestLogin[] = [
  { userId: 'test-free', email: 'alex@example.com', displayName: 'Alex', role: 'free' },
  { userId: 'test-premium', email: 'sofia@example.com', displayName: 'Sofia', role: 'premium' },
  { userId: 'test-owner', email: 'marta@example.com', displayName: 'Marta', role: 'poolOwner' },
];
