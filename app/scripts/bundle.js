// Builds each platform's release bundle with Metro and compiles it with Hermes. It needs no SDK.
const {execFileSync} = require('node:child_process');
const {mkdirSync, statSync} = require('node:fs');
const path = require('node:path');

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const appFolder = path.dirname(__dirname);
const packageFolder = name =>
  path.dirname(require.resolve(`${name}/package.json`));
const run = (program, args) =>
  execFileSync(program, args, {
    cwd: appFolder,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
const megabytes = file => `${(statSync(file).size / 1e6).toFixed(2)} MB`;

for (const platform of ['android', 'ios']) {
  const folder = path.join(appFolder, 'dist', platform);
  const script = path.join(folder, 'index.jsbundle');
  const bytecode = path.join(folder, 'index.hbc');
  mkdirSync(folder, {recursive: true});

  run(process.execPath, [
    path.join(packageFolder('react-native'), 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${script}`,
    `--assets-dest=${folder}`,
  ]);
  run(
    path.join(
      packageFolder('hermes-compiler'),
      'hermesc',
      HERMESC[process.platform],
    ),
    ['-O', '-w', '-emit-binary', '-out', bytecode, script],
  );
  console.log(
    `${platform}: ${megabytes(script)} of JavaScript, ${megabytes(bytecode)} of Hermes bytecode`,
  );
}
