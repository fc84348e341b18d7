import type { Plan } from "@tern/protocol/plans";
import { hashPassword } from "@tern/server/auth/passwords";
import type { ServerContext } from "@tern/server/context";

export const SEED_PASSWORD = "tern-dev-password";

export interface SeedAccount {
	id: string;
	username: string;
	displayName: string;
	email: string;
	phoneE164: string;
	plan: Plan;
}

function createAccount(username: string, displayName: string, phoneE164: string, plan: Plan): SeedAccount {
	const id = `00000000-0000-4000-8000-00000000${phoneE164.slice(-4)}`;
	return { id, username, displayName, email: `${username}@tern.test`, phoneE164, plan };
}

export const SEED_ACCOUNTS = {
	alex: createAccount("alex", "Alex Lindqvist", "+14155550101", "pro"),
	maya: createAccount("maya", "Maya Okafor", "+14155550102", "free"),
	daniel: createAccount("daniel", "Daniel Reed", "+442079460103", "business"),
	kenji: createAccount("kenji", "Kenji Sato", "+14155550104", "free"),
	ines: createAccount("ines", "Inês Costa", "+14155550105", "free"),
	omar: createAccount("omar", "Omar Haddad", "+14155550106", "free"),
	priya: createAccount("priya", "Priya Nair", "+14155550107", "free"),
};

export async function seedAccounts({ database }: ServerContext): Promise<void> {
	const passwordHash = await hashPassword(SEED_PASSWORD);
	const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
	for (const { id, username, displayName, email, phoneE164, plan } of Object.values(SEED_ACCOUNTS)) {
		await database.query(
			`INSERT INTO users (
				id, username, display_name, email, phone_e164, plan, password_hash, time_zone,
				email_confirmed, region_code, last_seen_at, created_at
			) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, true, 'US', now() - interval '4 minutes', now() - interval '90 days')`,
			[id, username, displayName, email, phoneE164, plan, passwordHash, timeZone],
		);
	}
}
