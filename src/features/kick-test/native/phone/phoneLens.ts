import { Accelerometer, DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';
import type { CameraDevice, CameraFrameOutput } from 'react-native-vision-camera';
import { type CameraFacing, fieldOfView, type Gravity, type Lens, tiltOf } from '@/engine';
import { logError } from '@/infrastructure/errorLog';
import type { WorkletResult } from './cameraWorklets';

const READING_MS = 50;
/** Each reading's share in the running mean, which steadies a hand's tremor. */
const SHARE = 0.3;
/** The long side of 35 mm film, to which our patch makes Android's `focalLength` refer. */
const FILM_MM = 36;

/** VisionCamera's `right` is a device turned anticlockwise on Android, and clockwise on iOS. */
const ANDROID_TURN_DEG = { up: 0, right: 90, down: 180, left: -90 };

/** On both platforms the difference points down. Android leaves a part out until its sensor has spoken. */
function gravityIn({ acceleration: own, accelerationIncludingGravity: all }: DeviceMotionMeasurement) {
  return own && all ? { x: all.x - own.x, y: all.y - own.y, z: all.z - own.z } : null;
}

async function followGravity(take: (down: Gravity | null) => void): Promise<{ remove(): void }> {
  if (Platform.OS === 'ios' || (await DeviceMotion.isAvailableAsync())) {
    DeviceMotion.setUpdateInterval(READING_MS);
    return DeviceMotion.addListener((motion) => take(gravityIn(motion)));
  }
  // Cheap Android devices have no gyroscope. There the accelerometer points up.
  Accelerometer.setUpdateInterval(READING_MS);
  return Accelerometer.addListener(({ x, y, z }) => take({ x: -x, y: -y, z: -z }));
}

export interface PhoneLens {
  read(device: CameraDevice, frame: WorkletResult): Lens;
  stop(): void;
}

export function watchPhoneLens(facing: CameraFacing, output: CameraFrameOutput): PhoneLens {
  const onIos = Platform.OS === 'ios';
  let down: Gravity | null = null;
  const following = followGravity((now) => {
    if (!now) return;
    const mean = (axis: keyof Gravity) => (down ? down[axis] + SHARE * (now[axis] - down[axis]) : now[axis]);
    down = { x: mean('x'), y: mean('y'), z: mean('z') };
  }).catch((error) => logError('camera.tilt', error));

  return {
    read: (device, { width, height, focalPx }) => ({
      // The picture follows the interface. DeviceMotion's `orientation` does not on iOS, where rotation can be locked.
      ...tiltOf(down, facing, (onIos ? -1 : 1) * ANDROID_TURN_DEG[output.outputOrientation]),
      fovDeg: onIos
        ? fieldOfView(Math.max(width, height), focalPx)
        : fieldOfView(FILM_MM, device.focalLength),
    }),
    stop: () => void following.then((subscription) => subscription?.remove()),
  };
}
