import { get } from "es-toolkit/compat";

/** Jest cannot load the server's ES modules, so the app's tests fork a process and call `target`'s methods over IPC. */
export function serveOverIpc(target: { url: string; stop(): Promise<void> }): void {
	process.on("message", async ({ methodPath, parameters }: { methodPath: string; parameters: unknown[] }) => {
		const owner = get(target, methodPath.split(".").slice(0, -1));
		process.send?.({ result: await get(target, methodPath).apply(owner, parameters) });
	});
	process.on("disconnect", () => target.stop().finally(() => process.exit()));
	process.send?.({ url: target.url });
}
