/** The key of alex's seeded Juno topics. Its recovery code is the digit 7, 64 times. */
export const SEED_ASSISTANT_KEY = {
	userId: "00000000-0000-4000-8000-000000000101",
	encodedKey: "d3d3d3d3d3d3d3d3d3d3d3d3d3d3d3d3d3d3d3d3d3c=",
};
