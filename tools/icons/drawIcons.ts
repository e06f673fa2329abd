import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {
  drawLaunchDisc,
  drawMark,
  drawMonochromeMark,
  ICON_BACKGROUND,
} from './artwork';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_IMAGES = 'ios/Riffle/Images.xcassets';
const ICON_FONT_PATH =
  require.resolve('@ant-design/icons-react-native/fonts/antoutline.ttf');

const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

// Sizes in points. A launcher shows only the middle 66 of an adaptive icon.
const ADAPTIVE_ICON_SIDE = 108;
const LAUNCH_DISC_SIDE = 120;
const TAB_ICON_SIDE = 24;
const TAB_ICON_PADDING = 2;

/** The code points of the icons that navigation/tabs.ts names. */
const TAB_GLYPHS = {
  appstore: 0xea14,
  scan: 0xeb45,
  heart: 0xeacb,
  book: 0xea29,
};

function rasterizeSvg(svg: Buffer, side: number): Sharp {
  return sharp(svg, {density: 1200}).resize(side, side);
}

function renderGlyph(codePoint: number, scale: number): Sharp {
  const padding = TAB_ICON_PADDING * scale;
  const side = TAB_ICON_SIDE * scale - 2 * padding;
  const text = String.fromCodePoint(codePoint);
  return sharp({
    text: {text, font: 'antoutline 400', fontfile: ICON_FONT_PATH, rgba: true},
  })
    .resize(side, side, {fit: 'contain', background: '#0000'})
    .extend({
      top: padding,
      right: padding,
      bottom: padding,
      left: padding,
      background: '#0000',
    });
}

async function savePng(image: Sharp, filePath: string): Promise<void> {
  await mkdir(path.dirname(filePath), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(filePath);
}

async function drawIosImages(): Promise<void> {
  // The App Store rejects an icon with an alpha channel.
  await savePng(
    rasterizeSvg(drawMark(80), 1024).flatten({background: ICON_BACKGROUND}),
    `${IOS_IMAGES}/AppIcon.appiconset/AppIcon.png`,
  );
  for (const scale of [2, 3]) {
    await savePng(
      rasterizeSvg(drawLaunchDisc(), LAUNCH_DISC_SIDE * scale),
      `${IOS_IMAGES}/LaunchDisc.imageset/LaunchDisc@${scale}x.png`,
    );
  }
}

async function drawAndroidImages(): Promise<void> {
  // The mark's corners must stay inside a circular mask.
  const canvasSide = 124;
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await savePng(
      rasterizeSvg(drawMark(canvasSide), ADAPTIVE_ICON_SIDE * scale),
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
    );
    await savePng(
      rasterizeSvg(drawMonochromeMark(canvasSide), ADAPTIVE_ICON_SIDE * scale),
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_monochrome.png`,
    );
    await savePng(
      rasterizeSvg(drawLaunchDisc(), LAUNCH_DISC_SIDE * scale),
      `${ANDROID_RESOURCES}/drawable-${density}/launch_disc.png`,
    );
  }
}

async function drawTabIcons(): Promise<void> {
  for (const [name, codePoint] of Object.entries(TAB_GLYPHS)) {
    for (const scale of [1, 2, 3]) {
      const suffix = scale === 1 ? '' : `@${scale}x`;
      await savePng(
        renderGlyph(codePoint, scale),
        `assets/tabs/${name}${suffix}.png`,
      );
    }
  }
}

void Promise.all([drawIosImages(), drawAndroidImages(), drawTabIcons()]);
