export interface Device {
  os: 'android' | 'ios';
  appVersion: string;
  /** BCP 47 tags in the user's order of preference. */
  locales: string[];
  usesMetricSystem: boolean;
  hideLaunchScreen(): void;
}
