import NetInfo from '@react-native-community/netinfo';

import type {ConnectivityService} from '@/services';

// The default reachability check polls a Google host. The app probes the registry.
NetInfo.configure({reachabilityShouldRun: () => false});

export const connectivity: ConnectivityService = {
  subscribe: listener =>
    NetInfo.addEventListener(({isConnected}) => listener(isConnected ?? true)),
};
