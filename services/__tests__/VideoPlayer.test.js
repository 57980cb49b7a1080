import { EventEmitter } from 'node:events';
import { render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import VideoPlayer from '../VideoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

const onSample = jest.fn();
const onStatusChange = jest.fn();

function renderPlayer(status) {
  const emitter = new EventEmitter();
  const player = {
    status,
    currentTime: 0,
    playbackRate: 1,
    playing: true,
    play: jest.fn(),
    emit: (eventName, payload) => emitter.emit(eventName, payload),
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
  useVideoPlayer.mockImplementation((uri, configurePlayer) => {
    configurePlayer(player);
    return player;
  });
  render(
    <VideoPlayer uri="/video" startSec={55} onSample={onSample} onStatusChange={onStatusChange} />,
  );
  return player;
}

it('seeks to startSec when the video is ready', () => {
  const player = renderPlayer('loading');

  player.emit('statusChange', { status: 'readyToPlay' });

  expect(player.currentTime).toBe(55);
});

it('plays a video that was ready before the subscription', () => {
  expect(renderPlayer('readyToPlay').play).toHaveBeenCalledTimes(1);
});

it('keeps the position after buffering', () => {
  const player = renderPlayer('readyToPlay');
  player.currentTime = 70;

  player.emit('statusChange', { status: 'loading' });
  player.emit('statusChange', { status: 'readyToPlay' });

  expect(player.currentTime).toBe(70);
});

it('enables time updates, which are off by default', () => {
  expect(renderPlayer('loading').timeUpdateEventInterval).toBeGreaterThan(0);
});

it('reports a time update as a sample', () => {
  renderPlayer('readyToPlay').emit('timeUpdate', { currentTime: 55.5 });

  expect(onSample.mock.lastCall[0]).toMatchObject({ positionSec: 55.5, isPlaying: true });
});

it('reports a pause as a sample', () => {
  renderPlayer('readyToPlay').emit('playingChange', { isPlaying: false });

  expect(onSample.mock.calls.slice(1)).toMatchObject([[{ isPlaying: false }]]);
});

it('reports an idle player as loading before playback starts', () => {
  renderPlayer('idle');

  expect(onStatusChange).toHaveBeenLastCalledWith('loading');
});

it('reports a playback error', () => {
  renderPlayer('loading').emit('statusChange', { status: 'error' });

  expect(onStatusChange).toHaveBeenLastCalledWith('error');
});

it('enables landscape fullscreen', () => {
  renderPlayer('loading');

  expect(screen.root.props.fullscreenOptions).toEqual({ enable: true, orientation: 'landscape' });
});
