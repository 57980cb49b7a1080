export function createFixtures() {
  return { appointments: [] };
}

export const routes = [];
