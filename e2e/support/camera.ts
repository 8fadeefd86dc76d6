import type {Page} from 'playwright-core';

/**
 * Gives a page a camera that films whatever `showToCamera` puts before it. The app still has to
 * decode the pixels. It has a torch, whose state is `window.camera.torch`.
 */
export function fitCamera(page: Page, {denied = false} = {}) {
  return page.addInitScript(denied => {
    window.camera = {denied, torch: false, picture: null};
    navigator.mediaDevices.getUserMedia = async () => {
      if (window.camera.denied)
        throw new DOMException('Denied', 'NotAllowedError');
      const canvas = Object.assign(document.createElement('canvas'), {
        width: 480,
        height: 960,
      });
      const lens = canvas.getContext('2d');
      const stream = canvas.captureStream();
      const [track] = stream.getVideoTracks();
      const filming = setInterval(() => {
        if (track.readyState === 'ended') return clearInterval(filming);
        lens.resetTransform();
        lens.fillStyle = '#3b4252';
        lens.fillRect(0, 0, canvas.width, canvas.height);
        const {picture} = window.camera;
        if (!picture) return;
        // Nobody holds a phone straight.
        lens.translate(canvas.width / 2, canvas.height / 2);
        lens.rotate(0.12);
        lens.drawImage(picture, -picture.width / 2, -picture.height / 2);
      }, 100);
      track.getSettings = () => ({torch: false});
      track.applyConstraints = async ({advanced}) => {
        window.camera.torch = advanced[0].torch;
      };
      return stream;
    };
  }, denied);
}

/** `null` takes the picture away. */
export function showToCamera(page: Page, png: Buffer | null) {
  return page.evaluate(
    async base64 => {
      const bytes =
        base64 && Uint8Array.from(atob(base64), each => each.charCodeAt(0));
      window.camera.picture =
        bytes && (await createImageBitmap(new Blob([bytes])));
    },
    png && png.toString('base64'),
  );
}
