import NetInfo from '@react-native-community/netinfo';

/**
 * Calls `notify` at the start, and whenever the device gains, loses or changes its network. NetInfo's
 * own verdict is not used: on Android it is the system's, whatever it is configured to ask.
 */
export function onNetworkChange(notify) {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let last;
  NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (network !== last) notify();
    last = network;
  });
}
