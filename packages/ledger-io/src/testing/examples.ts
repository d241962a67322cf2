// The games that the layouts' examples hold, as `summary` gives them.
export const ONE = ['Kim 30, Lou -30'];
export const TWO = ['2025-05-16: Kim 30, Lou -30', '2025-05-23: Kim -5, Lou 5'];
export const TWO_UNDATED = ['Kim 30, Lou -30', 'Kim -5, Lou 5'];
export const lines = (text) => text.replaceAll(' / ', '\n');
