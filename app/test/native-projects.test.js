// What can be checked of android/ and ios/ with no SDK.
const {execFileSync, spawnSync} = require('node:child_process');
const {existsSync, readdirSync, readFileSync} = require('node:fs');
const path = require('node:path');
const {fonts} = require('../src/constant/typography');
const {name: appName} = require('../app.json');
const {dependencies} = require('../package.json');

const inApp = (...parts) => path.join(__dirname, '..', ...parts);
const read = file => readFileSync(inApp(file), 'utf8');
const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const ANDROID = 'android/app/src/main';
const manifest = read(`${ANDROID}/AndroidManifest.xml`);
const gradle = read('android/app/build.gradle');
const activity = read(`${ANDROID}/java/com/vehiclesavings/MainActivity.kt`);
const infoPlist = read('ios/VehicleSavings/Info.plist');
const appDelegate = read('ios/VehicleSavings/AppDelegate.swift');
const xcodeProject = read('ios/VehicleSavings.xcodeproj/project.pbxproj');

test('both platforms start the component that index.js registers', () => {
  expect(activity).toContain(`getMainComponentName(): String = "${appName}"`);
  expect(appDelegate).toContain(`withModuleName: "${appName}"`);
});

test('Android asks for these permissions and no more', () => {
  expect(captures(manifest, /android\.permission\.(\w+)/g).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
  ]);
});

test.each([
  'Camera',
  'LocationWhenInUse',
  'LocationAlwaysAndWhenInUse',
  'PhotoLibrary',
])('iOS says why it uses %s', name => {
  expect(infoPlist).toMatch(
    new RegExp(`<key>NS${name}UsageDescription</key>\\s*<string>.{30,}<`),
  );
});

test('every font of the theme is bundled on both platforms', () => {
  const files = Object.values(fonts).map(family => `fonts/${family}.ttf`);
  expect(captures(infoPlist, /<string>(.+\.ttf)</g).sort()).toEqual(
    ['Ionicons.ttf', ...files].sort(),
  );
  expect(files.filter(file => !existsSync(inApp('src/assets', file)))).toEqual(
    [],
  );
  expect(xcodeProject).toContain('path = ../src/assets/fonts;');
  expect(gradle).toContain('from "$rootDir/../src/assets/fonts"');
});

test('every path that the build files name exists', () => {
  const paths = [
    ...captures(
      read('android/settings.gradle'),
      /includeBuild\(.(.+?).\)/g,
    ).map(file => `android/${file}`),
    ...captures(gradle, /"\$rootDir\/([^"]+)"/g).map(file => `android/${file}`),
    ...captures(gradle, /"\$nodeModules\/([^"%]+)/g).map(
      file => `../node_modules/${file}`,
    ),
    ...captures(xcodeProject, /path = (VehicleSavings\/[^;]+);/g).map(
      file => `ios/${file}`,
    ),
    ...captures(xcodeProject, /\$SRCROOT\/([\w.-]+)/g).map(
      file => `ios/${file}`,
    ),
  ];
  expect(paths.length).toBeGreaterThan(12);
  expect(paths.filter(file => !existsSync(inApp(file)))).toEqual([]);
});

test('every Android resource that is named is defined', () => {
  const files = readdirSync(inApp(ANDROID, 'res'), {recursive: true}).filter(
    file => file.endsWith('.xml'),
  );
  const xml = files.map(file => read(`${ANDROID}/res/${file}`)).join('');
  const defined = [
    ...files.map(file => file.replace(/^(\w+)[^/]*\/(\w+)\.xml$/, '$1/$2')),
    ...[...xml.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
      ([, kind, name]) => `${kind}/${name}`,
    ),
  ];
  const named = captures(manifest + xml, /@(\w+\/(?!abc_)\w+)/g);
  expect(defined).toEqual(
    expect.arrayContaining([...named, 'drawable/ic_notification']),
  );
});

test('every native library is hoisted and autolinked on both platforms', () => {
  const cli = inApp('../node_modules/react-native/cli.js');
  const config = JSON.parse(
    execFileSync(process.execPath, [cli, 'config'], {cwd: inApp()}),
  );
  const installed = name => inApp('../node_modules', name);
  const native = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(installed(name)).some(file => file.endsWith('.podspec')),
  );

  expect(native).toContain('react-native-vision-camera');
  expect(config.project.android.packageName).toBe('com.vehiclesavings');
  for (const name of native) {
    expect(config.dependencies[name]).toMatchObject({
      root: installed(name),
    });
    expect(config.dependencies[name].platforms.android).not.toBeNull();
    expect(config.dependencies[name].platforms.ios).not.toBeNull();
  }
});

test("the steps of the libraries' install guides are in place", () => {
  expect(read('android/gradle.properties')).toContain(
    'VisionCamera_enableCodeScanner=true',
  );
  expect(read('ios/Podfile')).toContain('$VCEnableFrameProcessors = false');
  expect(activity).toContain('fragmentFactory = RNScreensFragmentFactory()');
  expect(gradle).toContain('/dotenv.gradle');
  expect(gradle).toContain('"mapsApiKey", project.env.get("MAPS_API_KEY")');
  expect(manifest).toMatch(/geo\.API_KEY"\s+android:value="\$\{mapsApiKey\}"/);
});

describe('a release', () => {
  const accepts = address =>
    spawnSync(process.execPath, [
      inApp('scripts/check-release-address.js'),
      address,
    ]).status === 0;

  test('has no cleartext, no backups and no debug key', () => {
    expect(manifest).toContain('Traffic="${usesCleartextTraffic}"');
    expect(infoPlist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
    expect(read('ios/guard-release.sh')).toContain(
      'NSAllowsLocalNetworking -bool NO',
    );
    expect(manifest).toContain('android:allowBackup="false"');
    expect(appDelegate).toContain('isExcludedFromBackup = true');
    expect(gradle).not.toContain('signingConfigs.debug');
  });

  test.each([
    '',
    'http://api.garage.net',
    'https://localhost:3000',
    'https://10.0.2.2',
    'https://[::1]',
    'https://laptop.local',
    'https://api.example.com',
  ])('is refused with the address "%s"', address => {
    expect(accepts(address)).toBe(false);
  });

  test('is accepted with a public HTTPS name, which both builds check', () => {
    expect(accepts('https://api.garage.net')).toBe(true);
    expect(gradle).toContain('dependsOn(checkReleaseAddress)');
    expect(xcodeProject).toContain('/* Guard the release */,');
  });
});
