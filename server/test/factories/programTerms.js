import { setProgramTerm } from '../../src/features/programTerms/programTerms.service.js';
import { getFactoryDependencies } from './factoryContext.js';

/** Sets or changes the term as staff do, which also notifies the client. */
export function createProgramTerm(client, term) {
  return setProgramTerm(getFactoryDependencies().database, client.id, {
    reason: 'As stated in the court order',
    ...term,
  });
}
