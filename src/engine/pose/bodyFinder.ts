import { LANDMARK_COUNT, LANDMARK_STRIDE } from '../frame.types';
import { decodeLandmarks, LANDMARKS_INPUT_SIZE } from './decodeLandmarks';
import { decodePeople, PEOPLE_INPUT_SIZE } from './decodePeople';
import { createIdentity, sampleColours } from './identity';
import { createInputTensor, fillInput } from './inputTensor';
import type { Crop, Networks, Picture, Sighting } from './tracking.types';

const MAX_PEOPLE = 4;

/** The two models with their inputs and decoding. It finds bodies, and knows nothing of who they are. */
export interface BodyFinder {
  /** Rough crops of the people that the last `scan` counted. */
  people: Crop[];
  scan(picture: Picture, view: Crop): number;
  /** Fills `body` with the person in the middle of `crop`, and says whether there was one. */
  inspect(picture: Picture, crop: Crop, body: Sighting): boolean;
}

export function createCrop(): Crop {
  'worklet';
  return { x: 0, y: 0, upX: 0, upY: -1 };
}

export function createSighting(): Sighting {
  'worklet';
  const points = new Float32Array(LANDMARK_COUNT * LANDMARK_STRIDE);
  return Object.assign(createIdentity(), createCrop(), { points });
}

/** `networks` is read on every run, so its landmark model can be replaced without losing the athlete. */
export function createBodyFinder(networks: Networks): BodyFinder {
  'worklet';
  const peopleInput = createInputTensor(PEOPLE_INPUT_SIZE);
  const landmarksInput = createInputTensor(LANDMARKS_INPUT_SIZE);
  const people = Array.from({ length: MAX_PEOPLE }, createCrop);
  return {
    people,
    scan(picture, view) {
      fillInput(peopleInput, picture, view);
      return decodePeople(networks.people(peopleInput.values), view, people);
    },
    inspect(picture, crop, body) {
      fillInput(landmarksInput, picture, crop);
      if (!decodeLandmarks(networks.landmarks(landmarksInput.values), crop, body)) return false;
      sampleColours(body, picture);
      return true;
    },
  };
}
