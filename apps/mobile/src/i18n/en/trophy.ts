export const trophy = {};
