import type { AuthResponse, RequestCodeInput, ResetPasswordInput, SignInInput, SignUpInput } from "@tern/protocol/auth";
import { createPublicApi } from "@/src/api/http-client";
import type { AppClient } from "@/src/client";
import type { Services } from "@/src/services/types";
import { getDeviceName } from "@/src/utils/device-info";
import { getDeviceRegionCode, getDeviceTimeZone } from "@/src/utils/device-locale";
import { startSession } from "./session";

async function authenticateUser(services: Services, path: string, body: object): Promise<AppClient> {
	const response = await createPublicApi(services.apiUrl).post<AuthResponse>(path, {
		...body,
		deviceName: getDeviceName(),
	});
	return startSession(services, response.data);
}

export async function signUp(services: Services, input: SignUpInput): Promise<AppClient> {
	const client = await authenticateUser(services, "/auth/signup", {
		regionCode: getDeviceRegionCode(),
		timeZone: getDeviceTimeZone(),
		...input,
	});
	client.stores.isContactsPromptPending.set(true);
	return client;
}

export function signIn(services: Services, input: SignInInput): Promise<AppClient> {
	return authenticateUser(services, "/auth/signin", input);
}

export function resetPassword(services: Services, input: ResetPasswordInput): Promise<AppClient> {
	return authenticateUser(services, "/auth/password-reset", input);
}

export async function requestVerificationCode(services: Services, input: RequestCodeInput): Promise<void> {
	await createPublicApi(services.apiUrl).post("/auth/codes", input);
}
