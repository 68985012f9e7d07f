import sharp from 'sharp';
import { lightColors } from '../../src/theme/colors';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Kerbline/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];
const IOS_ICON_SIZES_PX = [
  20, 29, 40, 58, 60, 80, 87, 120, 152, 167, 180, 1024,
];
const LAUNCH_LOGO_SIZE = 96;

/** The geometry of the Logo component. */
const LOGO_SIZE = 76;
const LOGO_RADIUS = 21;
const LOGO_LINES = `
  <path d="M29 20 17 56M47 20l12 36" stroke="${lightColors.onFill}" stroke-width="5" stroke-linecap="round"/>
  <path d="M38 21v4M38 34v6M38 49v7" stroke="#9BF0B4" stroke-width="4.5" stroke-linecap="round"/>`;

interface IconSpec {
  path: string;
  sizePx: number;
  /** The corner radius in logo units; null draws only the lines. */
  radius: number | null;
  /** The logo's share of the image's width. */
  logoShare: number;
}

const androidIcons = Object.entries(ANDROID_SCALES).flatMap(
  ([density, scale]): IconSpec[] => [
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      sizePx: 48 * scale,
      radius: LOGO_RADIUS,
      logoShare: 44 / 48,
    },
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_round.png`,
      sizePx: 48 * scale,
      radius: LOGO_SIZE / 2,
      logoShare: 44 / 48,
    },
    // Every launcher mask leaves the central 66 dp of an adaptive icon visible.
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      sizePx: 108 * scale,
      radius: null,
      logoShare: 66 / 108,
    },
    {
      path: `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
      sizePx: 288 * scale,
      radius: LOGO_RADIUS,
      logoShare: LAUNCH_LOGO_SIZE / 288,
    },
  ],
);

const iosIcons: IconSpec[] = [
  ...IOS_ICON_SIZES_PX.map(sizePx => ({
    path: `${IOS_ASSETS}/AppIcon.appiconset/icon-${sizePx}.png`,
    sizePx,
    radius: 0,
    logoShare: 1,
  })),
  ...IOS_SCALES.map(scale => ({
    path: `${IOS_ASSETS}/LaunchLogo.imageset/logo@${scale}x.png`,
    sizePx: LAUNCH_LOGO_SIZE * scale,
    radius: LOGO_RADIUS,
    logoShare: 1,
  })),
];

function renderIcon({ sizePx, radius, logoShare }: IconSpec): Promise<Buffer> {
  const viewSize = LOGO_SIZE / logoShare;
  const origin = (LOGO_SIZE - viewSize) / 2;
  const background =
    radius === null
      ? ''
      : `<rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" rx="${radius}" fill="${lightColors.primary}"/>`;
  const image = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
        viewBox="${origin} ${origin} ${viewSize} ${viewSize}">${background}${LOGO_LINES}</svg>`,
    ),
  );
  // The App Store refuses an icon with an alpha channel; iOS rounds the corners itself.
  return (radius === 0 ? image.removeAlpha() : image).png().toBuffer();
}

/** The launcher icons and launch screen logos of both platforms, by project path. */
export async function renderIcons(): Promise<Map<string, Uint8Array>> {
  const files = new Map<string, Uint8Array>();
  for (const icon of [...androidIcons, ...iosIcons]) {
    files.set(icon.path, await renderIcon(icon));
  }
  return files;
}
