/** The Metro module of each file that the bundled assets service supplies, by its name. */
export const BUNDLED_ASSET_MODULES: Readonly<Record<string, number>> = {};
