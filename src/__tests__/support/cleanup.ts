const cleanupTasks = [];

afterEach(async () => {
	while (cleanupTasks.length > 0) await cleanupTasks.pop()();
});

/** Runs `task` when the current test ends, last registered first. */
export function registerCleanup(task) {
	cleanupTasks.push(task);
}
