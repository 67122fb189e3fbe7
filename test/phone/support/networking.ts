import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { DeviceEventEmitter, Platform } from 'react-native';

// The native halves of React Native's XMLHttpRequest and WebSocket, on real sockets.

const node = globalThis.nodeNetworking;
const boundary = 'turnout-test-boundary';

const emit = (event: string, payload: unknown) =>
  DeviceEventEmitter.emit(event, payload);

/** Android passes headers as entries, and iOS as an object. */
const normalizeHeaders = headers =>
  Object.fromEntries(
    (Array.isArray(headers) ? headers : Object.entries(headers)).map(
      ([name, value]) => [name.toLowerCase(), value],
    ),
  );

function encodePart({ headers, string, uri }) {
  const headerLines = Object.entries(normalizeHeaders(headers))
    .map(([name, value]) => `${name}: ${value}\r\n`)
    .join('');
  return Buffer.concat([
    Buffer.from(`--${boundary}\r\n${headerLines}\r\n`),
    uri ? readFileSync(fileURLToPath(uri)) : Buffer.from(string),
    Buffer.from('\r\n'),
  ]);
}

function encodeRequest(headers, { string, formData }) {
  if (!formData) {
    return { headers, body: string };
  }
  // OkHttp's MultipartBody throws for any other type.
  const contentType = headers['content-type'] ?? 'multipart/form-data';
  if (!contentType.startsWith('multipart/')) {
    throw new Error(`multipart != ${contentType}`);
  }
  return {
    headers: {
      ...headers,
      'content-type': `${contentType}; boundary=${boundary}`,
    },
    body: Buffer.concat([
      ...formData.map(encodePart),
      Buffer.from(`--${boundary}--\r\n`),
    ]),
  };
}

export function createNetworkingModule() {
  const controllers = new Map();

  async function sendRequest(requestId, { method, url, headers, data }) {
    const controller = new node.AbortController();
    controllers.set(requestId, controller);
    let errorMessage = '';
    try {
      const response = await node.fetch(url, {
        method,
        signal: controller.signal,
        ...encodeRequest(normalizeHeaders(headers), data),
      });
      const body = await response.text();
      const responseHeaders = Object.fromEntries(response.headers);
      emit('didReceiveNetworkResponse', [
        requestId,
        response.status,
        responseHeaders,
        url,
      ]);
      emit('didReceiveNetworkData', [requestId, body]);
    } catch (error) {
      errorMessage = error.message;
    }
    setImmediate(() =>
      emit('didCompleteNetworkResponse', [requestId, errorMessage, false]),
    );
  }

  return {
    sendRequest: Platform.select({
      android: (method, url, requestId, headers, data) =>
        sendRequest(requestId, { method, url, headers, data }),
      ios: (request, onRequestId) => {
        const requestId = Symbol('requestId');
        onRequestId(requestId);
        return sendRequest(requestId, request);
      },
    }),
    abortRequest: requestId => controllers.get(requestId)?.abort(),
  };
}

export function createWebSocketModule() {
  const sockets = new Map();
  return {
    connect(url, _protocols, _options, id) {
      const socket = new node.WebSocket(url);
      sockets.set(id, socket);
      socket.on('open', () => emit('websocketOpen', { id, protocol: '' }));
      socket.on('message', bytes => {
        const data = bytes.toString('base64');
        emit('websocketMessage', { id, type: 'binary', data });
      });
      socket.on('error', ({ message }) =>
        emit('websocketFailed', { id, message }),
      );
      socket.on('close', code => emit('websocketClosed', { id, code }));
    },
    sendBinary: (base64, id) =>
      sockets.get(id).send(Buffer.from(base64, 'base64')),
    close: (code, reason, id) => sockets.get(id).close(code, reason),
  };
}
