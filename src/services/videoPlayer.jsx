import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

/** Plays a silent video in a loop, filling its parent. */
function LoopingPlayer({ uri }) {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = true;
    newPlayer.audioMixingMode = 'mixWithOthers';
  });

  useEffect(() => {
    player.play();
  }, [player]);

  // The app switcher cover does not hide the native full-screen player.
  return (
    <VideoView
      player={player}
      fullscreenOptions={{ enable: false }}
      allowsVideoFrameAnalysis={false}
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

export function createVideoPlayer() {
  return { Player: LoopingPlayer };
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
