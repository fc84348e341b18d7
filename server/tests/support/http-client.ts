/** Each method resolves to `{ status, headers, body }`, whatever the status. */
export function createHttpClient(server, accessToken?) {
	async function sendRequest(method, path, body?) {
		const response = await fetch(server.url + path, {
			method,
			headers: { "Content-Type": "application/json", ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
			body: typeof body === "string" ? body : JSON.stringify(body),
		});
		const isJson = response.headers.get("Content-Type")?.includes("json");
		return {
			status: response.status,
			headers: response.headers,
			body: await (isJson ? response.json() : response.text()),
		};
	}
	return {
		get: (path) => sendRequest("GET", path),
		post: (path, body?) => sendRequest("POST", path, body),
		put: (path, body?) => sendRequest("PUT", path, body),
		patch: (path, body?) => sendRequest("PATCH", path, body),
		delete: (path, body?) => sendRequest("DELETE", path, body),
	};
}
