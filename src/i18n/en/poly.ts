export const poly = {};
