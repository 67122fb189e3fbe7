// Globals that Hermes lacks. An entry must import this file before any other.

import '@kayahr/text-encoding/encodings/utf-8';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';
// uuid calls crypto.getRandomValues.
import 'react-native-get-random-values';

// protobufjs constructs a TextDecoder when it is imported.
Object.assign(globalThis, { TextDecoder });
