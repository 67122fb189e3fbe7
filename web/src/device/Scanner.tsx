import type { ScannerProps } from '@turnout/mobile/src/device/scanner';
import QrScanner from 'qr-scanner';
import { useEffect, useEffectEvent, useRef, type CSSProperties } from 'react';

// qr-scanner gives one message for every failure.
const whyUnavailable = async () =>
  (await QrScanner.hasCamera()) ? 'denied' : 'no_camera';

export function Scanner({ onCode, onUnavailable }: ScannerProps) {
  const video = useRef<HTMLVideoElement>(null);
  const reportCode = useEffectEvent(onCode);
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (!video.current) {
      return;
    }
    const scanner = new QrScanner(
      video.current,
      ({ data }) => data && reportCode(data),
      { maxScansPerSecond: 8, returnDetailedScanResult: true },
    );
    scanner
      .start()
      .catch(async () => reportUnavailable(await whyUnavailable()));
    return () => scanner.destroy();
  }, []);

  return <video ref={video} style={fill} aria-hidden />;
}

const fill: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
