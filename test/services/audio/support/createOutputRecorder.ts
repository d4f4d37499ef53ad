interface OutputRecorder {
  recordOutput: (pcm: Int16Array, audibleFrame: number) => void;
  getPcm: () => Int16Array;
}

/** Sums the output of every player from `startFrame` on, as a microphone at the speaker would. */
export function createOutputRecorder(startFrame: number): OutputRecorder {
  const chunks: { pcm: Int16Array; offset: number }[] = [];
  let frameCount = 0;

  return {
    recordOutput(pcm, audibleFrame) {
      const offset = audibleFrame - startFrame;
      if (offset + pcm.length <= 0) return;
      chunks.push(offset < 0 ? { pcm: pcm.subarray(-offset), offset: 0 } : { pcm, offset });
      frameCount = Math.max(frameCount, offset + pcm.length);
    },
    getPcm() {
      const output = new Int16Array(frameCount);
      for (const { pcm, offset } of chunks) {
        for (let frame = 0; frame < pcm.length; frame++) {
          output[offset + frame] = (output[offset + frame] ?? 0) + (pcm[frame] ?? 0);
        }
      }
      return output;
    },
  };
}
