import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '../../../constants/routes';
import { createId } from '../../../dev/fake-api/fixtureValues';
import {
  createProblemResponse,
  fakeApi,
  OFFLINE,
  ONLINE,
  pressButton,
  renderApp,
  setNetworkState,
} from '../../../test/renderApp';

// A 100-second video that is watched to 55 seconds.
const VIDEO_ID = createId(401);
const PROGRESS_PATH = `/training-videos/${VIDEO_ID}/progress`;

function findPlayer() {
  return screen.findByTestId('video-player');
}

async function renderVideo() {
  await renderApp({ routeName: ROUTES.TRAINING_VIDEO, params: { videoId: VIDEO_ID } });
  return findPlayer();
}

async function playRange(startSec, endSec) {
  const { onSample } = (await findPlayer()).props;
  const sample = { playbackRate: 1, isPlaying: true };
  await act(async () => {
    onSample({ ...sample, positionSec: startSec, timestampMs: 0 });
    onSample({ ...sample, positionSec: endSec, timestampMs: (endSec - startSec) * 1000 });
  });
}

describe('list', () => {
  it('counts the required videos that are watched', async () => {
    await renderApp({ routeName: ROUTES.TRAINING });

    expect(await screen.findByText('1 of 3 required watched')).toBeOnTheScreen();
  });

  it('resumes the video in progress', async () => {
    await renderApp({ routeName: ROUTES.TRAINING });

    await pressButton('Continue watching: Driving with your device, 0:45 left');

    expect((await findPlayer()).props).toMatchObject({
      uri: `${fakeApi.url}/training-videos/${VIDEO_ID}/media`,
      startSec: 55,
    });
  });

  it('explains an empty list', async () => {
    fakeApi.store.trainingVideos = [];

    await renderApp({ routeName: ROUTES.TRAINING });

    expect(await screen.findByText('No videos yet')).toBeOnTheScreen();
  });
});

describe('player', () => {
  it('opens the next video after completion', async () => {
    await renderVideo();
    await playRange(55, 92);

    await pressButton('Next: If you are locked out');

    expect(await screen.findByText('Video 3 of 4')).toBeOnTheScreen();
  });

  it('does not count playback after a forward seek', async () => {
    await renderVideo();

    await playRange(85, 95);

    expect(screen.getByText('55% watched')).toBeOnTheScreen();
  });

  it('returns to the watched point after a forward seek', async () => {
    const skippedPlayer = await renderVideo();
    await playRange(85, 95);

    await pressButton(/Go back to 0:55/);

    expect(skippedPlayer).not.toBeOnTheScreen();
    expect((await findPlayer()).props.startSec).toBe(55);
  });

  it('saves the remaining seconds when the screen closes', async () => {
    await renderVideo();
    await playRange(55, 58);

    await pressButton('Back');

    await waitFor(() => expect(fakeApi.store.trainingVideos[1].watchedSec).toBe(58));
  });

  it('repeats a failed save on request', async () => {
    fakeApi.setResponse('PUT', PROGRESS_PATH, createProblemResponse(500, 'INTERNAL_ERROR'));
    await renderVideo();
    await playRange(55, 92);
    await screen.findByText("We couldn't save your progress.");
    fakeApi.setResponse('PUT', PROGRESS_PATH, null);

    await pressButton(/Save again/);

    expect(await screen.findByText('Completed')).toBeOnTheScreen();
  });

  it('shows buffering until the video is ready', async () => {
    const player = await renderVideo();
    const indicator = screen.getByLabelText('Loading video');

    fireEvent(player, 'statusChange', 'readyToPlay');

    expect(indicator).not.toBeOnTheScreen();
  });

  it('resumes at the watched point after a playback error', async () => {
    const player = await renderVideo();
    await playRange(55, 58);
    fireEvent(player, 'statusChange', 'error');

    await pressButton('Try again');

    expect((await findPlayer()).props.startSec).toBe(58);
  });

  it('resumes at the watched point after a connection loss', async () => {
    await renderVideo();
    await playRange(55, 58);
    setNetworkState(OFFLINE);
    await screen.findByText('Videos need a connection');

    setNetworkState(ONLINE);

    expect((await findPlayer()).props.startSec).toBe(58);
  });

  it('explains a removed video', async () => {
    await renderApp({ routeName: ROUTES.TRAINING_VIDEO, params: { videoId: createId(499) } });

    expect(await screen.findByText('This video was removed')).toBeOnTheScreen();
  });
});
