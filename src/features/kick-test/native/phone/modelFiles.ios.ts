import full from '@/assets/generated/pose/bgra/full.tflite';
import lite from '@/assets/generated/pose/bgra/lite.tflite';
import people from '@/assets/generated/pose/bgra/people.tflite';

/** VisionCamera's `rgb` frames are always BGRA on iOS. */
export const MODEL_FILES = { people, full, lite };
