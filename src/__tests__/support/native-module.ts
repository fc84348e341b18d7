/** Stands in for any native module: a member that `members` lacks is a mock function. */
export function createNativeModule(members = {}) {
	return new Proxy(members, {
		get(target, name) {
			if (!(name in target)) target[name] = jest.fn();
			return target[name];
		},
	});
}
