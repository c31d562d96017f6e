module.exports = {
  dependencies: {
    // Its iOS module cannot carry text and images in one share. There, the app
    // reads the share extension's inbox (src/services/share_inbox.js).
    'react-native-receive-sharing-intent': {platforms: {ios: null}},
  },
};
