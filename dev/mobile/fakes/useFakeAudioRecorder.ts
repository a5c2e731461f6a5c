import type { AudioRecorder } from '@shelfroute/mobile/types/device';
import { useEffect, useState } from 'react';

import { recordStream, type StreamRecording } from './recordStream';

const POLL_INTERVAL_MS = 100;
const TONE_FREQUENCY_HZ = 330;
const TONE_GAIN = 0.1;

interface ToneRecording extends StreamRecording {
  context: AudioContext;
}

function recordTone(): ToneRecording {
  const context = new AudioContext();
  const destination = context.createMediaStreamDestination();
  const oscillator = new OscillatorNode(context, { frequency: TONE_FREQUENCY_HZ });
  oscillator.connect(new GainNode(context, { gain: TONE_GAIN })).connect(destination);
  oscillator.start();
  return { ...recordStream(destination.stream, 'audio/mp4'), context };
}

/** Records a quiet tone in place of the microphone. */
export function useFakeAudioRecorder(): AudioRecorder {
  const [recording, setRecording] = useState<ToneRecording | null>(null);
  const [durationS, setDurationS] = useState(0);

  useEffect(() => {
    if (!recording) return;
    const { context } = recording;
    const interval = setInterval(() => setDurationS(context.currentTime), POLL_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      void context.close();
    };
  }, [recording]);

  return {
    isInterrupted: false,
    durationS,
    level: Math.abs(Math.sin(durationS * 7) * Math.sin(durationS * 2.3)),
    start: async () => setRecording(recordTone()),
    async stop() {
      if (!recording) throw new Error('stop was called before start');
      recording.stop();
      const uri = await recording.uri;
      setRecording(null);
      setDurationS(0);
      return { uri, durationS };
    },
  };
}
