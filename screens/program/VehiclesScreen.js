import ClientStateGuard from '../../components/common/ClientStateGuard';
import Notice from '../../components/common/Notice';
import QueryView from '../../components/common/QueryView';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import SubmitButton from '../../components/common/SubmitButton';
import SupportLink from '../../components/common/SupportLink';
import VehicleCard from '../../components/vehicles/VehicleCard';
import { ENROLLED_STATES, PAYMENT_STATES } from '../../constants/clientStates';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { ROUTES } from '../../constants/routes';
import { useHome } from '../../hooks/useHome';
import { useProgramSettings } from '../../hooks/useProgramSettings';
import { useVehicles } from '../../hooks/useVehicles';

const TITLE = 'Your vehicles';
const EMPTY_MESSAGE = {
  icon: 'car-sport-outline',
  title: 'No vehicles yet',
  message: 'Each vehicle on your account appears here with its device.',
};

export default function VehiclesScreen({ navigation }) {
  const vehiclesQuery = useVehicles();
  const maxVehicles = useProgramSettings().data?.limits.maxVehicles;
  const isEnrolled = ENROLLED_STATES.includes(useHome().data?.client.state);
  const isAtLimit = vehiclesQuery.data?.length >= maxVehicles;

  const footer = isEnrolled && vehiclesQuery.data && (
    <SubmitButton
      label="Add a vehicle"
      icon="add"
      offlineReason="Reconnect to add a vehicle."
      disabledReason={isAtLimit && ERROR_MESSAGES.VEHICLE_LIMIT_REACHED}
      onPress={() => navigation.navigate(ROUTES.ADD_VEHICLE)}
    />
  );

  return (
    <ClientStateGuard allowedStates={PAYMENT_STATES} title={TITLE}>
      <ScreenLayout title={TITLE} footer={footer} isRefreshable>
        <QueryView
          query={vehiclesQuery}
          subject="your vehicles"
          skeleton={<Skeleton rowCount={4} />}
          empty={EMPTY_MESSAGE}
        >
          {(vehicles) => (
            <>
              {vehicles.map((vehicle) => (
                <VehicleCard key={vehicle.id} vehicle={vehicle} canBook={isEnrolled} />
              ))}
              {isEnrolled && (
                <Notice message="Your order may require a device in every vehicle that you own." />
              )}
              {isEnrolled && <SupportLink prompt="Need a change?" />}
            </>
          )}
        </QueryView>
      </ScreenLayout>
    </ClientStateGuard>
  );
}
