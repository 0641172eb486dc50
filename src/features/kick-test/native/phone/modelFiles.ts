import full from '@/assets/generated/pose/rgba/full.tflite';
import lite from '@/assets/generated/pose/rgba/lite.tflite';
import people from '@/assets/generated/pose/rgba/people.tflite';

/** VisionCamera's `rgb` frames are always RGBA on Android. */
export const MODEL_FILES = { people, full, lite };
