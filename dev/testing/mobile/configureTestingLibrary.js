/* global afterEach */
const { cleanupAsync, configure } = require('@testing-library/react-native/pure');

// The first render in a file loads most of React Native, which exceeds the default of one second.
configure({ asyncUtilTimeout: 20_000 });

// The library's own cleanup yields to the event loop before it unmounts, and a timer that fires
// then updates a component outside `act`. This hook is registered earlier, so it runs first.
afterEach(cleanupAsync);
