export { createHealthKitStore as createNativeHealthStore } from './healthKit';
