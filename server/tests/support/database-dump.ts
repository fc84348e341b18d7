/** Every row of every table, as text. */
export async function dumpDatabase(server) {
	const { rows } = await server.context.database.query(
		`SELECT query_to_xml(format('SELECT entry::text FROM %I.%I entry', schemaname, tablename), false, false, '') AS content
		FROM pg_tables WHERE schemaname IN ('public', 'pgboss')`,
	);
	return rows.map((row) => row.content).join("\n");
}
