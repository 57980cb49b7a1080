export function createFixtures() {
  return { notifications: [] };
}

export const routes = [];
