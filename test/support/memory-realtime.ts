import type { ClientFrame, ServerFrame } from '@turnout/contract';
import type {
  Realtime,
  RealtimeListener,
} from '@turnout/mobile/src/device/realtime';

/** The socket as an in-memory emitter: a test plays the server, with the same frames. */
export function createMemoryRealtime(onSent: (frame: ClientFrame) => void) {
  const sent: ClientFrame[] = [];
  let open: RealtimeListener | null = null;

  const realtime: Realtime = {
    connect(listener) {
      open = listener;
      queueMicrotask(() => open === listener && listener.onOpen());
      return {
        send(frame) {
          sent.push(frame);
          queueMicrotask(() => open === listener && onSent(frame));
        },
        close() {
          open = open === listener ? null : open;
        },
      };
    },
  };
  return {
    realtime,
    sent,
    emit: (frame: ServerFrame) => open?.onFrame(frame),
    drop: (code = 1006) => open?.onClose(code),
  };
}
