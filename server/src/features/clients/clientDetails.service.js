import { getAutopay } from '../autopay/autopay.service.js';
import { listDevices } from '../devices/devices.repository.js';
import { findTermsAcceptance } from '../enrolment/termsAcceptances.repository.js';
import { findAccount } from '../ledger/accounts.repository.js';
import { listSavedCards } from '../paymentMethods/paymentMethods.service.js';
import { getProgramTerm } from '../programTerms/programTerms.service.js';
import { listVehicles } from '../vehicles/vehicles.repository.js';
import { getClient } from './clients.service.js';

export async function getClientDetails(database, clientId) {
  const client = await getClient(database, clientId);
  return {
    ...client,
    account: await findAccount(database, clientId),
    autopay: await getAutopay(database, clientId),
    paymentMethods: await listSavedCards(database, clientId),
    vehicles: await listVehicles(database, clientId),
    devices: await listDevices(database, clientId),
    programTerm: await getProgramTerm(database, clientId),
    termsAcceptance: await findTermsAcceptance(database, clientId),
  };
}
