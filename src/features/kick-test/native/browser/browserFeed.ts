import { type CameraFacing, type FeedListener, type Spot, startPoseFeed } from '@/engine';
import { logError } from '@/infrastructure/errorLog';
import { watchBrowserLens } from './browserLens';
import { browserSetups, startPoseWorker } from './poseWorker';
import { closeWebcam, openWebcam, setWebcamFps } from './webcam';
import { LANES } from './worker.types';

/** Plays the webcam in `video` and tracks the athlete in it. Returns the function that ends both. */
export function startBrowserFeed(
  video: HTMLVideoElement,
  facing: CameraFacing,
  listener: () => FeedListener & { tap: Spot | null },
): () => void {
  const worker = startPoseWorker();
  let stream: MediaStream | undefined;
  let lens: ReturnType<typeof watchBrowserLens> | undefined;
  let loaded = false;
  let inFlight = 0;
  /** The one frame that may wait for a lane. A newer one replaces it. */
  let newest: { image: VideoFrame; t: number } | undefined;
  let sentTap = listener().tap;

  const feed = startPoseFeed(
    {
      setups: browserSetups(),
      lanes: LANES,
      async load(setup) {
        await worker.load(setup);
        loaded = true;
      },
      setFps: (fps) => stream && setWebcamFps(stream.getVideoTracks()[0], fps),
      onError: (error) => logError('pose.model', error),
      release() {
        lens?.stop();
        worker.stop();
        newest?.image.close();
        if (stream) closeWebcam(stream);
        video.srcObject = null;
      },
    },
    listener,
  );

  function analyseNewest() {
    if (inFlight === LANES || !newest || feed.closed) return;
    const { phase, tap } = listener();
    const request = { ...newest, phase, tap: tap === sentTap ? null : tap };
    sentTap = tap;
    newest = undefined;
    inFlight++;
    worker.analyse(request).then(
      ({ frame, busyMs }) => {
        inFlight--;
        analyseNewest();
        feed.receive({ ...frame, lens: lens?.read() }, busyMs);
      },
      (error) => {
        inFlight--;
        feed.setupFailed(error);
      },
    );
  }

  function onVideoFrame(_now: number, { captureTime, presentationTime }: VideoFrameCallbackMetadata) {
    if (feed.closed) return;
    video.requestVideoFrameCallback(onVideoFrame);
    if (!loaded || video.readyState < video.HAVE_CURRENT_DATA) return;
    newest?.image.close();
    newest = { image: new VideoFrame(video, { timestamp: 0 }), t: captureTime ?? presentationTime };
    analyseNewest();
  }

  async function play() {
    const opened = await openWebcam(facing);
    if (typeof opened === 'string') return feed.fail(opened);
    if (feed.closed) return closeWebcam(opened);
    stream = opened;
    const [track] = stream.getVideoTracks();
    lens = watchBrowserLens(track);
    track.addEventListener('ended', () => feed.fail('cameraLost'));
    video.srcObject = stream;
    video.requestVideoFrameCallback(onVideoFrame);
    await video.play();
  }

  const capable = 'VideoFrame' in globalThis && 'requestVideoFrameCallback' in video;
  if (!capable) feed.fail('modelFailed');
  else
    play().catch((error) => {
      if (!feed.closed) logError('camera.play', error);
      feed.fail('cameraBusy');
    });
  return feed.close;
}
