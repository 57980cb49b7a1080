export function createKannelSmsSender() {}
