import { t } from "i18next";
import { fetchThreadMessages, fetchThreads } from "@/src/api/assistant-queries";
import { runTransfer } from "@/src/api/transfers";
import type { AppClient } from "@/src/client";
import { listRecentLogLines } from "@/src/logger/logger";
import { getAppVersion, getDeviceName } from "@/src/utils/device-info";

const EXPORT_PATH = "cache/account-export";

export async function shareAccountExport(client: AppClient): Promise<void> {
	const { files } = client.services;
	await runTransfer(client, "/users/me/export", (request) => files.downloadFile(EXPORT_PATH, request));
	try {
		const file = await files.findFile(EXPORT_PATH);
		if (!file) throw new Error(`No file at path=${EXPORT_PATH}`);
		await files.shareFile(file.uri, "tern-export.json");
	} finally {
		await files.deleteFile(EXPORT_PATH);
	}
}

/** The server holds only ciphertext, so the device builds this file. */
export async function shareAssistantExport(client: AppClient): Promise<void> {
	const blocks = [`# ${t("settings.export.assistant")}`];
	for (const thread of await fetchThreads(client)) {
		blocks.push(`## ${thread.topic}`);
		for (const { role, content } of await fetchThreadMessages(client, thread.id)) {
			blocks.push(`**${t(role === "user" ? "people.you" : "assistant.name")}**`, content);
		}
	}
	await client.services.files.shareTextFile(blocks.join("\n\n"), "tern-juno.md");
}

export function shareDiagnostics({ services, stores }: AppClient): Promise<void> {
	const report = {
		appVersion: getAppVersion(),
		device: getDeviceName(),
		apiUrl: services.apiUrl,
		connectionStatus: stores.connectionStatus.get(),
		clockOffsetMs: stores.clockOffsetMs.get(),
		outboxItemCount: stores.outbox.getAll().length,
		log: listRecentLogLines(),
	};
	return services.files.shareTextFile(JSON.stringify(report, null, 2), "tern-diagnostics.json");
}
