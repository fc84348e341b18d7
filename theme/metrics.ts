export const SPACING = { xxs: 2, xs: 4, sm: 6, md: 8, lg: 12, xl: 16, xxl: 20, xxxl: 24 } as const;

export const RADIUS = { xs: 6, sm: 12, md: 16, lg: 20, xl: 26, xxl: 32, full: 999 } as const;

/** Minimum heights: text follows the system size. */
export const SIZE = {
	control: 48,
	touchTarget: 44,
	smallControl: 36,
	icon: 22,
	tabBar: 62,
	tabBarClearance: 96,
} as const;

export const BUBBLE_PADDING = { horizontal: 13, vertical: 8 } as const;

export const FLOATING_SHADOW = "0 6px 20px rgba(0, 0, 0, 0.08)";
export const DISABLED_OPACITY = 0.4;

export const MOTION = { pressMs: 100, fadeMs: 180, spring: { damping: 28, stiffness: 300, mass: 1 } } as const;
