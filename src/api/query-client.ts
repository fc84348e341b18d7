import { QueryClient } from "@tanstack/react-query";

export function createQueryClient(): QueryClient {
	// Screens offer their own retry, and active queries refetch when the socket reconnects.
	return new QueryClient({
		defaultOptions: { queries: { retry: false, networkMode: "always" }, mutations: { networkMode: "always" } },
	});
}
