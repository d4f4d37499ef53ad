// Usage: npm run render:audio -- --state FILE.json --seconds N --output FILE.wav
//        npm run render:audio -- --exercise ID [--bpm N] [--no-click] --seconds N --output FILE.wav
// Writes what the app's timelines and mixer would play. docs/audio.md describes the options.
import { renderAudioFile } from './render/renderAudioFile';

try {
  console.log(renderAudioFile(process.argv.slice(2)));
} catch (error) {
  // A JSON syntax error quotes the input, with its line breaks and control characters.
  console.error(`render:audio: ${(error as Error).message.replace(/[\s\p{Cc}]+/gu, ' ')}`);
  process.exitCode = 1;
}
