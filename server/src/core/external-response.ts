/** Throws for a status outside 2xx. The status is also the error's `code`, because logs omit error messages. */
export function requireSuccess({ ok, status }: Response, serviceName: string): void {
	if (!ok) throw Object.assign(new Error(`${serviceName} responded with status=${status}`), { code: status });
}
