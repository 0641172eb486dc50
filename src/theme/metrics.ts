export const space = { hair: 2, xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 64 } as const;

export const radius = { control: 6, card: 8 } as const;

export const size = { touch: 48, button: 54, icon: 22 } as const;

export const maxWidth = { form: 480, content: 800, sheet: 420 } as const;

/** From this window width a screen may use two columns. */
export const WIDE_FROM = 720;
