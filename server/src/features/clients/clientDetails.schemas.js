import { z } from 'zod';
import { autopaySchema } from '../autopay/autopay.schemas.js';
import { deviceSchema } from '../devices/devices.schemas.js';
import { termsAcceptanceSchema } from '../enrolment/enrolment.schemas.js';
import { accountSchema } from '../ledger/ledger.schemas.js';
import { paymentMethodSchema } from '../paymentMethods/paymentMethods.schemas.js';
import { programTermSchema } from '../programTerms/programTerms.schemas.js';
import { vehicleSchema } from '../vehicles/vehicles.schemas.js';
import { clientSchema } from './clients.schemas.js';

export const clientDetailsSchema = z
  .object({
    ...clientSchema.shape,
    account: accountSchema,
    autopay: autopaySchema,
    paymentMethods: z.array(paymentMethodSchema),
    vehicles: z.array(vehicleSchema),
    devices: z.array(deviceSchema),
    programTerm: programTermSchema,
    termsAcceptance: termsAcceptanceSchema
      .nullable()
      .meta({ description: 'The terms and fees at submission. Null for a prospect or an import.' }),
  })
  .meta({ id: 'ClientDetails' });
