import { getElement } from './dom';

const CHIME_FREQUENCIES_HZ = [784, 988, 1319];
const NOTE_INTERVAL_SECONDS = 0.18;
const NOTE_DURATION_SECONDS = 0.7;
const AUTOPLAY_WAIT_MS = 1000;

const audioContext = new AudioContext();

/** Browsers keep a page silent until it gets a click, so a button asks for one where needed. */
export function enableSoundOnClick(): void {
  const syncButton = (): void => {
    getElement('#enable-sound').hidden = audioContext.state === 'running';
  };
  // A context that is allowed to play also starts as `suspended`.
  setTimeout(syncButton, AUTOPLAY_WAIT_MS);
  audioContext.addEventListener('statechange', syncButton);
  document.addEventListener('click', () => audioContext.resume());
}

export function playChime(): void {
  if (audioContext.state !== 'running') return;
  CHIME_FREQUENCIES_HZ.forEach((frequency, index) => {
    const startTime = audioContext.currentTime + index * NOTE_INTERVAL_SECONDS;
    const endTime = startTime + NOTE_DURATION_SECONDS;
    const oscillator = new OscillatorNode(audioContext, { frequency });
    const volume = new GainNode(audioContext);
    volume.gain.setValueAtTime(0.4, startTime).exponentialRampToValueAtTime(0.001, endTime);
    oscillator.connect(volume).connect(audioContext.destination);
    oscillator.start(startTime);
    oscillator.stop(endTime);
  });
}
