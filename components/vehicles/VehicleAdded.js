import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useUpcomingAppointment } from '../../hooks/useAppointments';
import { openDialler } from '../../services/externalLinks';
import { formatVisitTime } from '../../utils/appointments';
import Button from '../common/Button';
import IconTile from '../common/IconTile';
import Notice from '../common/Notice';
import PageIntro from '../common/PageIntro';
import ScreenHeader from '../common/ScreenHeader';
import ScreenLayout from '../common/ScreenLayout';
import VehicleCard from './VehicleCard';

/** The result of adding `vehicle`. It leads to booking, unless a visit is already booked. */
export default function VehicleAdded({ vehicle }) {
  const navigation = useNavigation();
  const appointment = useUpcomingAppointment().data;
  useAnnouncement('Vehicle added');

  const footer = appointment ? (
    <Button label="Done" onPress={() => navigation.goBack()} />
  ) : (
    <Button
      label="Book the installation"
      onPress={() => navigation.replace(ROUTES.SLOT_PICKER, { service: 'installation' })}
    />
  );

  return (
    <ScreenLayout header={<ScreenHeader hasCloseButton />} footer={footer}>
      <IconTile icon="checkmark" variant="success" size={60} />
      <PageIntro title="Vehicle added">Next, have its device installed at a centre.</PageIntro>
      <VehicleCard vehicle={vehicle} />
      {appointment && (
        <Notice
          icon="calendar"
          message={`You already have a visit on ${formatVisitTime(appointment)}. Ask the centre to fit this vehicle in, or book again after that visit.`}
          actionLabel="Call the centre"
          onAction={() => openDialler(appointment.centre.phone)}
        />
      )}
    </ScreenLayout>
  );
}
