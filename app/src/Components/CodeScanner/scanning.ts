import {useCallback, useEffect, useRef} from 'react';

export type CameraState =
  | {name: 'starting' | 'denied' | 'unavailable'}
  | {name: 'on'; hasTorch: boolean};

export interface CodeScannerProps {
  /** False turns the camera off. Turning it on again rechecks the permission. */
  active: boolean;
  torch: boolean;
  /** Leave it out to ignore codes for now. */
  onCode?: (value: string) => void;
  /** It must keep its identity between renders. */
  onCamera: (state: CameraState) => void;
}

/** A camera reads the same code on every frame. This passes each code on once. */
export function useCodeLatch(
  onCode: CodeScannerProps['onCode'],
): (value: string | undefined) => void {
  const listener = useRef(onCode);
  const lastValue = useRef<string>(undefined);
  useEffect(() => {
    listener.current = onCode;
  });

  return useCallback(value => {
    if (!value || value === lastValue.current || !listener.current) return;
    lastValue.current = value;
    listener.current(value);
  }, []);
}
