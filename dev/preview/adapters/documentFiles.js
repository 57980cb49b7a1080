export const documentFiles = {};
