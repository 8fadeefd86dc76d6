import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useCodeLatch, type CodeScannerProps} from './scanning';

const FRAME_GAP_MS = 120;

/** A page cannot open the browser's settings. */
export const openCameraSettings: (() => void) | undefined = undefined;

export default function CodeScanner({
  active,
  torch,
  onCode,
  onCamera,
}: CodeScannerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [torchTrack, setTorchTrack] = useState<MediaStreamTrack>();
  const report = useCodeLatch(onCode);

  useEffect(() => {
    const video = videoRef.current;
    if (!active || !video) return;
    let stopped = false;
    let track: MediaStreamTrack | undefined;

    const watch = async (): Promise<void> => {
      const stream = await navigator.mediaDevices.getUserMedia({
        video: {facingMode: 'environment'},
      });
      [track] = stream.getVideoTracks();
      if (stopped || !track) return track?.stop();
      video.srcObject = stream;
      const hasTorch = 'torch' in track.getSettings();
      setTorchTrack(hasTorch ? track : undefined);
      onCamera({name: 'on', hasTorch});

      const {decodeFrame} = await import('./decodeFrame.web');
      while (!stopped) {
        const value = await decodeFrame(video);
        if (!stopped) report(value);
        await new Promise(resolve => setTimeout(resolve, FRAME_GAP_MS));
      }
    };
    watch().catch((error: Error) => {
      track?.stop();
      if (stopped) return;
      const denied = error.name === 'NotAllowedError';
      onCamera({name: denied ? 'denied' : 'unavailable'});
    });

    return () => {
      stopped = true;
      track?.stop();
    };
  }, [active, onCamera, report]);

  useEffect(() => {
    if (torchTrack?.readyState !== 'live') return;
    void torchTrack.applyConstraints({
      advanced: [{torch} as MediaTrackConstraintSet],
    });
  }, [torch, torchTrack]);

  return (
    <video ref={videoRef} autoPlay muted playsInline aria-hidden style={FILL} />
  );
}

const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;
