// Draws the launcher, launch-screen and notification icons of both platforms from one mark.
const {writeFileSync} = require('node:fs');
const path = require('node:path');
const {chromium} = require('playwright-core');

const [NAVY, WHITE, SKY] = ['#152D5E', '#FFFFFF', '#60A5FA'];
const TILE = {
  d: 'M13 0h22a13 13 0 0 1 13 13v22a13 13 0 0 1 -13 13h-22a13 13 0 0 1 -13 -13v-22a13 13 0 0 1 13 -13z',
  fill: NAVY,
};
const GAUGE = [
  {d: 'M13.5 33a13 13 0 1 1 21 0', stroke: WHITE, width: 4},
  {d: 'M24 26l5.5 -6.5', stroke: SKY, width: 3.5},
  {d: 'M20.5 26a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0 -7 0', fill: SKY},
];

function svg(shapes, size) {
  const paths = shapes.map(({d, fill, stroke, width}) =>
    fill
      ? `<path d="${d}" fill="${fill}"/>`
      : `<path d="${d}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 48 48">${paths.join('')}</svg>\n`;
}

function vectorDrawable(shapes, size, margin) {
  const paths = shapes.map(({d, fill, stroke, width}) =>
    fill
      ? `<path android:pathData="${d}" android:fillColor="${fill}" />`
      : `<path android:pathData="${d}" android:strokeColor="${stroke}" android:strokeWidth="${width}" android:strokeLineCap="round" />`,
  );
  const viewport = 48 + 2 * margin;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp" android:height="${size}dp" android:viewportWidth="${viewport}" android:viewportHeight="${viewport}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        ${paths.join('\n        ')}
    </group>
</vector>
`;
}

const inApp = file => path.join(__dirname, '..', file);
const drawable = name => inApp(`android/app/src/main/res/drawable/${name}.xml`);
const iosAsset = file => inApp(`ios/VehicleSavings/Images.xcassets/${file}`);

async function drawIcons() {
  writeFileSync(drawable('ic_tile'), vectorDrawable([TILE, ...GAUGE], 96, 0));
  writeFileSync(
    drawable('ic_launcher_foreground'),
    vectorDrawable(GAUGE, 108, 12),
  );
  writeFileSync(drawable('ic_notification'), vectorDrawable(GAUGE, 24, -7));
  writeFileSync(
    iosAsset('LaunchMark.imageset/mark.svg'),
    svg([TILE, ...GAUGE], 96),
  );

  // The App Store wants a square bitmap with no transparency.
  const browser = await chromium.launch({executablePath: process.argv[2]});
  const page = await browser.newPage({viewport: {width: 1024, height: 1024}});
  await page.setContent(
    `<body style="margin:0;overflow:hidden;background:${NAVY}">${svg(GAUGE, 1024)}`,
  );
  await page.screenshot({path: iosAsset('AppIcon.appiconset/icon.png')});
  await browser.close();
}

void drawIcons();
