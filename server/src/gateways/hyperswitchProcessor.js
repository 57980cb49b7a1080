export function createHyperswitchProcessor() {}
