export const handsFree = {};
