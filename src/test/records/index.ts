/** Valid records for tests. Whatever a test cares about, it overrides. Relative imports, so Playwright loads this too. */
export { anAthlete, aPhysiology, aProfile, steadyHeartRate } from './common';
export * from './kickTest';
export * from './session';
export * from './wellness';
