import type { HealthStore } from '../../health';

/** HealthKit from `index.ios.ts`, or Health Connect from `index.android.ts`. */
export function createNativeHealthStore(): HealthStore;
