/** The configuration file that Metro bundled, or undefined when there was none. */
export function readBundledConfig(): unknown {
  // Metro treats a `require` inside `try` as an optional dependency.
  try {
    return require('../../kerbline.config.json');
  } catch {
    return undefined;
  }
}
