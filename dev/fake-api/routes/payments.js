export function createFixtures() {
  return { payments: [], unlockCodes: [] };
}

export const routes = [];
