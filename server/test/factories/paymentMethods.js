import cardValidator from 'card-validator';
import { createFakeProcessorRef } from '../../dev/gateways/fakePaymentProcessor.js';
import { TEST_CARDS } from '../../dev/gateways/testCards.js';
import { createRow, getFactoryDependencies } from './factoryContext.js';

/** `number` selects the fake processor's behaviour. The client's first card is the default. */
export async function createPaymentMethod(client, overrides = {}) {
  const { number = TEST_CARDS.success.number, ...columns } = overrides;
  const defaultMethod = await getFactoryDependencies().database.queryRow(
    'SELECT id FROM payment_methods WHERE client_id = $1 AND is_default',
    [client.id],
  );
  return createRow('payment_methods', {
    clientId: client.id,
    processorRef: createFakeProcessorRef(number),
    brand: cardValidator.number(number).card.type,
    last4: number.slice(-4),
    expMonth: 8,
    expYear: new Date().getFullYear() + 3,
    isDefault: defaultMethod === null,
    createdAt: new Date(),
    ...columns,
  });
}
