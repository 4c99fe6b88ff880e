export const predictions = {};
