import { useAppointments } from '../hooks/useAppointments';
import { useCentres } from '../hooks/useCentres';
import { useHome } from '../hooks/useHome';
import { usePaymentMethods } from '../hooks/usePaymentMethods';
import { useRefreshOnSettlement } from '../hooks/usePayments';
import { useProgramSettings } from '../hooks/useProgramSettings';
import { useUnlockCodes } from '../hooks/useUnlockCodes';
import { useDevices } from '../hooks/useVehicles';

function EssentialQueries() {
  useUnlockCodes();
  useAppointments();
  useCentres();
  useProgramSettings();
  usePaymentMethods();
  useDevices();
  return null;
}

/**
 * Keeps the data for a lockout, a payment and a visit in the cache, so that their screens open at
 * once and offline. It waits for Home, which then has the connection to itself.
 */
export default function BackgroundQueries() {
  const { isFetchedAfterMount } = useHome();
  useRefreshOnSettlement();
  return isFetchedAfterMount ? <EssentialQueries /> : null;
}
