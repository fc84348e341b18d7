import * as Network from "expo-network";
import type { NetworkService } from "./types";

export const nativeNetworkService: NetworkService = {
	onChange(listener) {
		let previousState: Network.NetworkState | undefined;
		// Android also reports changes of signal strength, which must not restart the connection.
		const subscription = Network.addNetworkStateListener((state) => {
			const hasChanged = state.type !== previousState?.type || state.isConnected !== previousState?.isConnected;
			previousState = state;
			if (hasChanged) listener();
		});
		return () => subscription.remove();
	},
};
