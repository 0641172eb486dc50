import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import {
  loadTensorflowModel,
  type TensorflowModelDelegate,
  type TfliteModel,
} from 'react-native-fast-tflite';
import full from '@/assets/generated/pose/full.tflite';
import lite from '@/assets/generated/pose/lite.tflite';
import people from '@/assets/generated/pose/people.tflite';
import type { PoseModel } from '@/shared/domain/kickTest.types';

const FILES = { people, full, lite };

export interface PhoneSetup {
  model: PoseModel;
  delegates: TensorflowModelDelegate[];
}

/** iOS stays on the CPU: fast-tflite has no Metal delegate, and hands Core ML uninitialised options. */
export const phoneSetups = (): PhoneSetup[] => [
  { model: 'full', delegates: [] },
  ...(Platform.OS === 'android' ? [{ model: 'full', delegates: ['android-gpu'] } satisfies PhoneSetup] : []),
  { model: 'lite', delegates: [] },
];

/** In an Android release build an asset is a resource with no URL, so expo-asset first copies it to a file. */
export async function loadModel(
  name: keyof typeof FILES,
  delegates: TensorflowModelDelegate[],
): Promise<TfliteModel> {
  const { localUri } = await Asset.fromModule(FILES[name]).downloadAsync();
  if (!localUri) throw new Error(`The ${name} model is missing from the app.`);
  return loadTensorflowModel({ url: localUri }, delegates);
}
