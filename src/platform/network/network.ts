export interface NetworkState {
  /** `wifi` does not prove that the internet is reachable. */
  connection: 'wifi' | 'cellular' | 'none';
  /** The OS reports the connection as metered; on Wi-Fi this is usually a hotspot. */
  isMetered: boolean;
}
