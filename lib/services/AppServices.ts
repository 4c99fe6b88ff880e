import type { TournamentSnapshot } from '../../domain/tournament/snapshot';
import type { FirebaseClient } from '../api/client';
import type { AdSource } from './AdSource';
import type { Billing } from './Billing';
import type { DeviceIdProvider } from './DeviceIdProvider';
import type { NetworkMonitor } from './NetworkMonitor';
import type { PushGateway } from './PushGateway';
import type { SocialSignIn } from './SocialSignIn';
import type { SystemAppearance } from './SystemAppearance';

/** Everything that differs between production, development and tests. An entry point builds it. */
export interface AppServices {
  firebase: FirebaseClient;
  /** The tournament shown until the first sync. */
  initialSnapshot: TournamentSnapshot;
  /** The base URL of the sign-in, invite and legal pages, without a trailing slash. */
  publicBaseUrl: string;
  /** The prefix of deep links into this installation, such as `noventa://`. */
  linkPrefix: string;
  networkMonitor: NetworkMonitor;
  systemAppearance: SystemAppearance;
  deviceIdProvider: DeviceIdProvider;
  socialSignIn: SocialSignIn;
  pushGateway: PushGateway;
  billing: Billing;
  adSource: AdSource;
}
