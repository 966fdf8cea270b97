import { render, screen } from '@testing-library/react-native';
import { useVideoPlayer, VideoView } from 'expo-video';
import { createVideoPlayer } from '../../src/services/videoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

/** Returns the props of the VideoView. */
function renderPlayer() {
  useVideoPlayer.mockImplementation((source, setUpPlayer) => {
    const player = { source, play: jest.fn() };
    setUpPlayer(player);
    return player;
  });
  const { Player } = createVideoPlayer();
  render(<Player uri="file:///cache/timelapse.mp4" />);
  return screen.UNSAFE_getByType(VideoView).props;
}

test('plays the file in a loop', () => {
  const { player } = renderPlayer();

  expect(player).toMatchObject({ source: 'file:///cache/timelapse.mp4', loop: true });
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('does not interrupt the audio of other apps', () => {
  expect(renderPlayer().player).toMatchObject({ muted: true, audioMixingMode: 'mixWithOthers' });
});

test('offers no full-screen mode, which the app switcher cover would not hide', () => {
  expect(renderPlayer().fullscreenOptions).toEqual({ enable: false });
});
