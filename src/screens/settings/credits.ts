export const DATA_CREDITS = [
  {
    name: 'RDD2022, RDD2018',
    purpose: 'roadDamage',
    notice:
      'Arya, Maeda, Ghosh, Toshniwal, Sekimoto, Seto, Kashiyama, Omata · CC BY-SA 4.0',
  },
  {
    name: 'NanoDet',
    purpose: 'objectDetector',
    notice: 'RangiLyu · Apache-2.0',
  },
  {
    name: 'PP-OCRv4',
    purpose: 'textDetector',
    notice: 'PaddleOCR · Apache-2.0',
  },
  {
    name: 'SoundSwallower',
    purpose: 'speech',
    notice: 'David Huggins-Daines, Alpha Cephei · MIT, BSD',
  },
] as const;

export const DESIGN_CREDITS = [
  { name: 'Poppins', notice: 'The Poppins Project Authors · SIL OFL 1.1' },
  {
    name: 'Font Awesome Free',
    notice: 'Fonticons, Inc. · CC BY 4.0, SIL OFL 1.1',
  },
];

export const SOFTWARE_CREDITS = [
  {
    licence: 'MIT',
    names: [
      'React',
      'React Native',
      'React Navigation',
      'React Hook Form',
      'TanStack Query',
      'Reanimated',
      'Worklets',
      'Gesture Handler',
      'Screens',
      'Safe Area Context',
      'Bottom Sheet',
      'FlashList',
      'VisionCamera',
      'Nitro',
      'React Native Audio',
      'BootSplash',
      'Device Info',
      'FS',
      'Geolocation',
      'Get Random Values',
      'Haptic Feedback',
      'Image Picker',
      'Keep Awake',
      'Keychain',
      'Localize',
      'Maps',
      'MMKV',
      'NetInfo',
      'Permissions',
      'Share',
      'SVG',
      'Toast Message',
      'Vector Icons',
      'Voice',
      'buffer',
      'i18next',
      'Papa Parse',
      'uuid',
      'Zod',
      'Zustand',
    ],
  },
  {
    licence: 'Apache-2.0',
    names: ['Firebase JavaScript SDK', 'Polyline Codec'],
  },
  { licence: 'MPL-2.0', names: ['ExifReader'] },
  { licence: 'ISC', names: ['intl-pluralrules'] },
];
