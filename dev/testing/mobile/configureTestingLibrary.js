const { configure } = require('@testing-library/react-native');

// The first render in a file loads most of React Native, which exceeds the default of one second.
configure({ asyncUtilTimeout: 20_000 });
