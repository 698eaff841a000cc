export { createHealthConnectStore as createNativeHealthStore } from './healthConnect';
