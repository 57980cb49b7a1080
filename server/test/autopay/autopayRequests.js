import { requestAs } from '../support/api.js';

/** @param payer From `createPayer`. */
export function putAutopay(payer, overrides) {
  return requestAs(payer)
    .put('/autopay')
    .send({ enabled: true, methodId: payer.method.id, chargeDay: 15, ...overrides });
}
