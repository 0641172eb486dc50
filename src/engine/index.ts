/** The measuring engine: pictures become frames of landmarks, and frames become kicks. Pure TypeScript. */
export * from './counter';
export * from './frame.types';
export * from './pose';
