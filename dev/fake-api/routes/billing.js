export function createFixtures() {
  return { autopay: { nextRunDate: null } };
}

export const routes = [];
