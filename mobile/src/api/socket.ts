import {
  closeCodes,
  decodeServerFrame,
  encodeClientFrame,
  socketPath,
} from '@turnout/contract';
import { attempt, noop } from 'es-toolkit';
import type { Realtime } from '../device/realtime';

/** What React Native's, a browser's and the `ws` package's WebSocket have in common. */
interface Socket {
  binaryType?: string;
  readonly readyState: number;
  onopen: ((event: never) => void) | null;
  onerror: ((event: never) => void) | null;
  onclose: ((event: never) => void) | null;
  onmessage: ((event: never) => void) | null;
  send(data: Uint8Array<ArrayBuffer>): void;
  close(): void;
}

const openReadyState = 1;

export function createSocketRealtime(
  serverUrl: string,
  WebSocketClass: new (url: string) => Socket,
): Realtime {
  const url = serverUrl.replace(/^http/, 'ws') + socketPath;
  return {
    connect(listener) {
      const socket = new WebSocketClass(url);
      const link: ReturnType<Realtime['connect']> = {
        send(frame) {
          // A closing socket cannot send. Its close event follows, and fails any pending call.
          if (socket.readyState === openReadyState) {
            socket.send(new Uint8Array(encodeClientFrame(frame)));
          }
        },
        close() {
          socket.onopen = socket.onmessage = socket.onclose = null;
          socket.close();
        },
      };

      socket.binaryType = 'arraybuffer';
      socket.onopen = () => listener.onOpen();
      // A close follows every error.
      socket.onerror = noop;
      socket.onclose = ({ code }: { code: number }) => listener.onClose(code);
      socket.onmessage = ({ data }: { data: ArrayBuffer }) => {
        const [, decoded] = attempt(() =>
          decodeServerFrame(new Uint8Array(data)),
        );
        if (!decoded) {
          // Ignoring an undecodable frame would skip its events.
          link.close();
          listener.onClose(closeCodes.malformed);
          return;
        }
        if (decoded.confirm) {
          link.send({ t: 'confirm' });
        }
        listener.onFrame(decoded.frame);
      };
      return link;
    },
  };
}
