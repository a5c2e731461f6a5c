import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '../types/device';

export function ExpoVideoPlayer({ uri, onError }: VideoPlayerProps) {
  const player = useVideoPlayer(uri, (createdPlayer) => createdPlayer.play());

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  return <VideoView player={player} style={styles.video} contentFit="contain" nativeControls />;
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
