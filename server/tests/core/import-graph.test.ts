import { readdirSync, readFileSync } from "node:fs";
import { dirname, join, sep } from "node:path";
import { expect, it } from "vitest";

const SOURCE_DIRECTORY = join(import.meta.dirname, "../../src");

/** Undefined for a file directly in `src`, which assembles the features. */
function getFeatureName(path) {
	return path.includes(sep) ? path.split(sep)[0] : undefined;
}

/** The features that each feature imports, type imports included. */
function readImportGraph() {
	const graph = {};
	for (const path of readdirSync(SOURCE_DIRECTORY, { recursive: true })) {
		const feature = getFeatureName(path);
		if (!feature || !path.endsWith(".ts")) continue;
		graph[feature] ??= new Set();
		for (const [, specifier] of readFileSync(join(SOURCE_DIRECTORY, path), "utf8").matchAll(/from "(\..*)"/g)) {
			const importedFeature = getFeatureName(join(dirname(path), specifier));
			if (importedFeature && importedFeature !== feature) graph[feature].add(importedFeature);
		}
	}
	return graph;
}

function listCycles(graph) {
	const cycles = [];
	const visitedFeatures = new Set();

	function visitFeature(feature, importers) {
		if (importers.includes(feature)) cycles.push([...importers.slice(importers.indexOf(feature)), feature].join(" → "));
		if (visitedFeatures.has(feature)) return;
		visitedFeatures.add(feature);
		for (const importedFeature of graph[feature] ?? []) visitFeature(importedFeature, [...importers, feature]);
	}

	for (const feature of Object.keys(graph)) visitFeature(feature, []);
	return cycles;
}

it("feature directories import each other without a cycle", () => {
	expect(listCycles(readImportGraph())).toEqual([]);
});

it("an import of a feature from core would be a cycle", () => {
	const graph = readImportGraph();
	graph.core.add("users");
	expect(listCycles(graph)).not.toEqual([]);
});
