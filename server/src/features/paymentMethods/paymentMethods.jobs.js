import { deleteProcessorCard } from './processorCards.service.js';

export const paymentMethodsJobs = [
  {
    name: 'delete_processor_card',
    handler: (card, dependencies) => deleteProcessorCard(dependencies, card),
  },
];
