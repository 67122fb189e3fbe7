export interface ScannerProps {
  onCode(text: string): void;
  onUnavailable(reason: 'denied' | 'no_camera'): void;
}
