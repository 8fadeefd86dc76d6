import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string | undefined {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(delimiter).flatMap(folder =>
        NAMES.map(name => join(folder, name)),
      );
  return candidates.find(path => existsSync(path));
}

export const chromiumPath = findChromium();

export const NO_CHROMIUM =
  'Chromium was not found on PATH or at CHROMIUM_PATH, so the journeys through the screens cannot run.';
