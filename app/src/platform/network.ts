import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './serverUrl';

// Left alone, netinfo asks a Google host whether the internet is there.
NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityMethod: 'GET' });

export function onNetworkChange(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
