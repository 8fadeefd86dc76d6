const FRAME_GAP_MS = 250;
const LENS = {width: 480, height: 960};
const CODE_SIDE = 200;
const QUIET_ZONE = 36;

function phone(name: string): HTMLIFrameElement {
  return document.querySelector(`iframe[name=${name}]`) as HTMLIFrameElement;
}

async function drawDriverCode(lens: CanvasRenderingContext2D): Promise<void> {
  const code = phone('driver').contentDocument?.querySelector(
    '[aria-label="Your pay code"] svg',
  );
  const picture = new Image();
  if (code) {
    picture.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(code))}`;
    await picture.decode();
  }
  lens.fillStyle = '#374151';
  lens.fillRect(0, 0, LENS.width, LENS.height);
  if (!code) return;

  const [left, top] = [
    (LENS.width - CODE_SIDE) / 2,
    (LENS.height - CODE_SIDE) / 2,
  ];
  lens.fillStyle = '#fff';
  lens.fillRect(
    left - QUIET_ZONE,
    top - QUIET_ZONE,
    CODE_SIDE + 2 * QUIET_ZONE,
    CODE_SIDE + 2 * QUIET_ZONE,
  );
  lens.drawImage(picture, left, top, CODE_SIDE, CODE_SIDE);
}

/** A camera pointed at the driver's screen. The shop's phone still has to decode the pixels. */
async function filmDriver(): Promise<MediaStream> {
  const canvas = Object.assign(document.createElement('canvas'), LENS);
  const lens = canvas.getContext('2d') as CanvasRenderingContext2D;
  const stream = canvas.captureStream();
  const filming = setInterval(
    () => (stream.active ? drawDriverCode(lens) : clearInterval(filming)),
    FRAME_GAP_MS,
  );
  return stream;
}

phone('shop').addEventListener('load', () => {
  const devices = phone('shop').contentWindow?.navigator.mediaDevices;
  if (devices) devices.getUserMedia = filmDriver;
});

const tokens: Record<string, string> = await (
  await fetch('/demo/tokens', {method: 'POST'})
).json();
for (const [name, token] of Object.entries(tokens)) {
  localStorage.setItem(`vms/${name}/token`, token);
  phone(name).src = '/';
}

export {};
