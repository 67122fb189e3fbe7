import type { Alarm } from '@turnout/mobile/src/device/alarm';

const tonesHz = [960, 720, 960, 720];
const toneSec = 0.25;
const roundSec = 1.6;
const fadeSec = 0.01;
const volume = 0.5;
const vibrationMs = [400, 200, 400];

/** One round of tones and its pause. It loops with no timer, which a hidden tab would slow down. */
function composeRound(audio: AudioContext): AudioBuffer {
  const { sampleRate } = audio;
  const round = audio.createBuffer(1, roundSec * sampleRate, sampleRate);
  const samples = round.getChannelData(0).map((_silence, index) => {
    const sec = index / sampleRate;
    const hz = tonesHz[Math.floor(sec / toneSec)] ?? 0;
    const intoTone = sec % toneSec;
    const fade = Math.min(intoTone, toneSec - intoTone, fadeSec) / fadeSec;
    return volume * fade * Math.sin(2 * Math.PI * hz * intoTone);
  });
  round.copyToChannel(samples, 0);
  return round;
}

function vibrate(pattern: number[]) {
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) {
    navigator.vibrate(pattern);
  }
}

export function createAlarm(audio: AudioContext): Alarm {
  let sounding: { tones: AudioBufferSourceNode; buzzer: number } | null = null;
  return {
    start() {
      if (sounding) {
        return;
      }
      const tones = new AudioBufferSourceNode(audio, {
        buffer: composeRound(audio),
        loop: true,
      });
      tones.connect(audio.destination);
      tones.start();
      vibrate(vibrationMs);
      const buzzer = window.setInterval(vibrate, roundSec * 1000, vibrationMs);
      sounding = { tones, buzzer };
    },
    stop() {
      if (sounding) {
        sounding.tones.stop();
        window.clearInterval(sounding.buzzer);
        vibrate([]);
        sounding = null;
      }
    },
  };
}
