import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// Left alone, the library fetches its decoder from a CDN.
prepareZXingModule({overrides: {locateFile: () => wasmUrl}});

const canvas = document.createElement('canvas');
const context = canvas.getContext('2d', {willReadFrequently: true});

export async function decodeFrame(
  video: HTMLVideoElement,
): Promise<string | undefined> {
  const {videoWidth: width, videoHeight: height} = video;
  if (!context || width === 0) return undefined;
  Object.assign(canvas, {width, height});
  context.drawImage(video, 0, 0);
  const [code] = await readBarcodes(context.getImageData(0, 0, width, height), {
    formats: ['QRCode'],
    maxNumberOfSymbols: 1,
  });
  return code?.text;
}
