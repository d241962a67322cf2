export const IMPORT_LIMITS = { bytes: 5_000_000, rows: 50_000 } as const;
