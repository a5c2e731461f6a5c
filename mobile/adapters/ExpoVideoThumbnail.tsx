import { useEventListener } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, type VideoThumbnail } from 'expo-video';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

const FRAME_OPTIONS = { maxWidth: 400, maxHeight: 400 };

/** `onFrame` receives null when the video cannot be read. */
function FrameReader(props: { uri: string; onFrame: (frame: VideoThumbnail | null) => void }) {
  const { uri, onFrame } = props;
  const player = useVideoPlayer(uri);

  // Until the player is ready, iOS returns no frames.
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onFrame(null);
    if (status !== 'readyToPlay') return;
    player.generateThumbnailsAsync([0], FRAME_OPTIONS).then(
      ([frame]) => onFrame(frame ?? null),
      () => onFrame(null),
    );
  });
  return null;
}

/** The first frame of a video. The player, which holds a decoder, is released once it is read. */
export function ExpoVideoThumbnail({ uri }: { uri: string }) {
  const [frame, setFrame] = useState<VideoThumbnail | null>();
  if (frame === undefined) return <FrameReader uri={uri} onFrame={setFrame} />;
  return <Image source={frame} alt="" style={StyleSheet.absoluteFill} />;
}
