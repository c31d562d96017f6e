import NetInfo from '@react-native-community/netinfo';

function isSameNetwork(state, otherState) {
  return (
    state.type === otherState.type &&
    state.isConnected === otherState.isConnected
  );
}

export function createConnectivity() {
  // The default reachability check sends requests to a Google server.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    /** Calls `listener` with isConnected on each change of network. */
    subscribe(listener) {
      let previousState = null;

      // NetInfo also reports the initial state and changes of signal strength.
      return NetInfo.addEventListener(state => {
        if (previousState && !isSameNetwork(state, previousState)) {
          // isConnected is null while the state is unknown.
          listener(state.isConnected !== false);
        }
        previousState = state;
      });
    },
  };
}
