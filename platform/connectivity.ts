import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../services/device';

// By default NetInfo polls a Google address to test the connection. Our own
// requests find out as much, and retry.
NetInfo.configure({reachabilityShouldRun: () => false});

export const phoneConnectivity: Connectivity = {
  subscribe: listener =>
    // `isConnected` is null while unknown, and then a request is worth trying.
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
