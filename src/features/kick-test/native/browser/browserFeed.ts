import { type CameraFacing, type FeedListener, type Spot, startPoseFeed } from '@/engine';
import { browserSetups, startPoseWorker } from './poseWorker';
import { closeWebcam, openWebcam } from './webcam';

/** Plays the webcam in `video` and tracks the athlete in it. Returns the function that ends both. */
export function startBrowserFeed(
  video: HTMLVideoElement,
  facing: CameraFacing,
  listener: () => FeedListener & { tap: Spot | null },
): () => void {
  const worker = startPoseWorker();
  let stream: MediaStream | undefined;
  let loaded = false;
  let busy = false;
  /** The one frame that may wait for the worker. A newer one replaces it. */
  let newest: { image: VideoFrame; t: number } | undefined;
  let sentTap = listener().tap;

  const feed = startPoseFeed(
    {
      setups: browserSetups(),
      async load(setup) {
        await worker.load(setup);
        loaded = true;
      },
      release() {
        worker.stop();
        newest?.image.close();
        if (stream) closeWebcam(stream);
        video.srcObject = null;
      },
    },
    listener,
  );

  function analyseNewest() {
    if (busy || !newest || feed.closed) return;
    const { phase, tap } = listener();
    const request = { ...newest, phase, tap: tap === sentTap ? null : tap };
    sentTap = tap;
    newest = undefined;
    busy = true;
    worker.analyse(request).then(
      ({ frame, busyMs }) => {
        busy = false;
        analyseNewest();
        feed.receive(frame, busyMs);
      },
      () => {
        busy = false;
        feed.setupFailed();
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
    stream.getVideoTracks()[0].addEventListener('ended', () => feed.fail('cameraLost'));
    video.srcObject = stream;
    video.requestVideoFrameCallback(onVideoFrame);
    await video.play();
  }

  const capable = 'VideoFrame' in globalThis && 'requestVideoFrameCallback' in video;
  if (capable) play().catch(() => feed.fail('cameraBusy'));
  else feed.fail('modelFailed');
  return feed.close;
}
