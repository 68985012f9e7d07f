import type { JSHandle, Page } from 'playwright-core';
import type { AdminClient } from '../backend/adminClient';
import type { DisplayName } from '../preview/display';
import type { BrowserPhone } from '../preview/phone/BrowserPhone';
import type { MemberName, SeedOrganisation } from '../seed/organisations';
import type { SeedPart } from '../seed/seedOrganisation';

/** Covers the cold start of a function and its models. */
export const SERVER_TIMEOUT_MS = 300_000;

/** `small` is 320x568 in German; `largeText` is 200% text. */
export type Variant = Exclude<DisplayName, 'portrait'>;

/** A string matches the whole text or accessibility label. */
export type TextMatcher = string | RegExp;

export interface UserActions {
  /** Taps the last visible match, which is the topmost one when a sheet or dialog is open. */
  tap(text: TextMatcher): Promise<void>;
  fill(label: TextMatcher, value: string): Promise<void>;
  waitForText(text: TextMatcher, timeoutMs?: number): Promise<void>;
  scrollTo(text: TextMatcher): Promise<void>;
}

export interface ScenarioContext extends UserActions {
  admin: AdminClient;
  organisation: SeedOrganisation;
  page: Page;
  /** Runs a function in the page. It cannot use outer variables: pass them as the second argument. */
  control: JSHandle<BrowserPhone>['evaluate'];
  /** Saves the screen in light and dark, and once for each of `variants`. */
  capture(name: string, variants?: Variant[]): Promise<void>;
}

export interface Scenario {
  name: string;
  /**
   * The sample data of the scenario's own new organisation; by default only roads. `shared` is
   * the fully seeded organisation, which costs no seeding but which other scenarios also see.
   */
  seed?: SeedPart[] | 'shared';
  /** Who is signed in at launch: by default the driver, and nobody when null. */
  member?: MemberName | null;
  /** Console errors and warnings that the scenario provokes, such as Chromium's line for an HTTP 400. */
  expectedConsoleMessages?: RegExp[];
  /** Runs in the page, as `control` does. */
  beforeLaunch?(phone: BrowserPhone): unknown;
  run(context: ScenarioContext): Promise<void>;
}
