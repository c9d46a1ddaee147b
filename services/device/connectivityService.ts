import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from '@/services/services';

export const connectivityService: ConnectivityService = {
  subscribe(listener) {
    // The reachability probe calls a third party. Queries report an unreachable server themselves.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
