export function createGorushPushSender() {}
