export const SHOP_WINDOWS: Record<string, [sfen: string, solution: string][]> = {};
