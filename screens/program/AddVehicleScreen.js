import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import ClientStateGuard from '../../components/common/ClientStateGuard';
import DiscardChangesGuard from '../../components/common/DiscardChangesGuard';
import ErrorNotice from '../../components/common/ErrorNotice';
import Notice from '../../components/common/Notice';
import ScreenLayout from '../../components/common/ScreenLayout';
import SubmitButton from '../../components/common/SubmitButton';
import VehicleAdded from '../../components/vehicles/VehicleAdded';
import VehicleFields from '../../components/vehicles/VehicleFields';
import { ENROLLED_STATES } from '../../constants/clientStates';
import { useProgramSettings } from '../../hooks/useProgramSettings';
import { useAddVehicle } from '../../hooks/useVehicles';
import { playSuccessHaptic } from '../../services/feedback';
import { getErrorMessage } from '../../utils/errors';
import { formatCents } from '../../utils/money';
import { EMPTY_VEHICLE_FORM, vehicleFormSchema } from '../../utils/vehicleForm';

const TITLE = 'Add a vehicle';

function describeMonthlyFee({ monthlyFeeCents, currency }) {
  return `Each vehicle has its own device, at ${formatCents(monthlyFeeCents, currency)} a month once it is installed.`;
}

function isVinError(error) {
  return error?.code === 'VEHICLE_EXISTS';
}

export default function AddVehicleScreen() {
  const settings = useProgramSettings().data;
  const addition = useAddVehicle();
  const form = useForm({
    mode: 'onTouched',
    resolver: zodResolver(vehicleFormSchema),
    defaultValues: EMPTY_VEHICLE_FORM,
  });

  function showVinError(error) {
    if (!isVinError(error)) return;
    form.setError('vin', { message: getErrorMessage(error) }, { shouldFocus: true });
  }

  const handleSubmit = form.handleSubmit((vehicle) =>
    addition.mutate(vehicle, { onSuccess: playSuccessHaptic, onError: showVinError }),
  );

  if (addition.isSuccess) return <VehicleAdded vehicle={addition.data} />;

  const footer = (
    <>
      {!isVinError(addition.error) && <ErrorNotice error={addition.error} />}
      <SubmitButton
        label="Add this vehicle"
        offlineReason="Reconnect to add a vehicle."
        isLoading={addition.isPending}
        onPress={handleSubmit}
      />
    </>
  );

  return (
    <ClientStateGuard allowedStates={ENROLLED_STATES} title={TITLE}>
      <ScreenLayout title={TITLE} footer={footer}>
        <VehicleFields form={form} />
        {settings?.monthlyFeeCents > 0 && <Notice message={describeMonthlyFee(settings)} />}
        <DiscardChangesGuard hasChanges={form.formState.isDirty} />
      </ScreenLayout>
    </ClientStateGuard>
  );
}
