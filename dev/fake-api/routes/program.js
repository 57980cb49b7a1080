export function createFixtures() {
  return {};
}

export const routes = [];
