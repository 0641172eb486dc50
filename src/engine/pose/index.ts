export { createBodyFinder } from './bodyFinder';
export * from './camera.types';
export { compileNetwork, type LiteRtFactory, type LiteRtWasm } from './liteRtNetwork';
export { pictureOf, rgbaPicture } from './picture';
export { type FeedListener, startPoseFeed } from './poseFeed';
export { createTracker } from './tracker';
export type { Network, Networks, Picture, PoseDetector, Spot } from './tracking.types';
