export function createAsteriskVoiceSender() {}
