/** Resolves to the numbers, from 1 to 5, of the wizard steps that the prospect has completed. */
export async function listCompletedSteps(_database, _clientId) {
  return [];
}
