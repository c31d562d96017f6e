import NetInfo from '@react-native-community/netinfo';

export function createConnectivity() {
  // The default reachability check sends requests to a Google server.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    /** Calls `listener` with the current state, then on each network change. */
    subscribe(listener) {
      let previousState = null;

      return NetInfo.addEventListener(state => {
        // NetInfo also reports details such as the signal strength.
        const isSameNetwork =
          state.type === previousState?.type &&
          state.isConnected === previousState.isConnected;
        previousState = state;
        if (!isSameNetwork) {
          // isConnected is null while the state is unknown.
          listener(state.isConnected !== false);
        }
      });
    },
  };
}
