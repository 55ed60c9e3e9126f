import NetInfo from "@react-native-community/netinfo";

export function watchNetwork(listener: (connected: boolean) => void): void {
  // By default NetInfo pings a Google address to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
