import { useEffect, useEffectEvent, useRef } from 'react';
import { startBrowserFeed } from '../../native/browser/browserFeed';
import type { CameraFeedProps } from './poseCamera.types';

export function CameraFeed(props: CameraFeedProps) {
  const { facing } = props;
  const video = useRef<HTMLVideoElement>(null);
  const latest = useEffectEvent(() => props);
  useEffect(
    () => (video.current ? startBrowserFeed(video.current, facing, () => latest()) : undefined),
    [facing],
  );

  const transform = facing === 'front' ? 'scaleX(-1)' : undefined;
  return (
    <video
      ref={video}
      muted
      playsInline
      disablePictureInPicture
      aria-hidden
      tabIndex={-1}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain', transform }}
    />
  );
}
