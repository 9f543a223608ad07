import { execFileSync } from 'node:child_process';

/** Syllable-like bursts of a tone, with a pause of two seconds in every ten. */
const SPEECH_LIKE_SIGNAL = '0.3*sin(2*PI*220*t)*pow(sin(2*PI*2*t),2)*lt(mod(t,10),8)';

/** Returns `durationS` seconds of the ffmpeg expression `signal`, encoded as a phone records it. */
export function synthesizeAudio(durationS, signal = SPEECH_LIKE_SIGNAL) {
  const input = ['-f', 'lavfi', '-i', `aevalsrc='${signal}':s=16000:d=${durationS}`];
  const output = ['-b:a', '32k', '-aac_coder', 'fast', '-f', 'adts', 'pipe:1'];
  return execFileSync('ffmpeg', ['-v', 'error', ...input, ...output], { maxBuffer: Infinity });
}
