/** A browser keeps audio suspended until its user touches the page, so every touch tries again. */
export function createAudio(): AudioContext {
  const audio = new AudioContext();
  for (const type of ['pointerup', 'keydown']) {
    window.addEventListener(type, () => audio.resume(), { capture: true });
  }
  return audio;
}
