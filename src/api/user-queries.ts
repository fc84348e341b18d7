import type { UseQueryOptions } from "@tanstack/react-query";
import type { UserProfile } from "@tern/protocol/users";
import type { AppClient } from "@/src/client";

async function searchUsers(client: AppClient, username: string): Promise<UserProfile[]> {
	const response = await client.api.get<{ users: UserProfile[] }>("/users", { params: { username } });
	return response.data.users;
}

export function getUserSearchQuery(client: AppClient, username: string): UseQueryOptions<UserProfile[]> {
	return {
		queryKey: ["users", "search", username],
		queryFn: () => searchUsers(client, username),
		enabled: username !== "",
	};
}
