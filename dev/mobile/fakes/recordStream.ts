export interface StreamRecording {
  /** Resolves with a blob URL after `stop`. */
  uri: Promise<string>;
  stop(): void;
}

export function recordStream(stream: MediaStream, mimeType: string): StreamRecording {
  const recorder = new MediaRecorder(stream, { mimeType });
  const uri = new Promise<string>((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(URL.createObjectURL(data));
  });
  recorder.start();
  return { uri, stop: () => recorder.stop() };
}
