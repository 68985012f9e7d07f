declare module 'xcode' {
  /** Keyed by object id. A key that ends in `_comment` holds a string. */
  type Section<Entry> = Record<string, Entry | string>;

  interface Project {
    parseSync(): Project;
    pbxFileReferenceSection(): Section<{ path: string; sourceTree: string }>;
    pbxSourcesBuildPhaseObj(): { files: { comment: string }[] };
  }

  export function project(path: string): Project;
}
