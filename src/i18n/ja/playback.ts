import type { Translation } from '../Translation';

export const playback: Translation<'playback'> = {
  metronome: 'メトロノーム',
  playing: '再生中',
  soundFallback: '音を読み込めなかったため、標準のクリック音で再生します。',
  stopped: {
    interruption: '着信やほかのアプリの音が入ったため、再生を止めました。',
    outputChange: '音の出力先が変わったため、再生を止めました。',
    mediaServicesReset:
      '端末のオーディオが再起動したため、再生を止めました。もう一度スタートしてください。',
    failure: '音を出せなかったため、再生を止めました。もう一度スタートしてください。',
  },
};
