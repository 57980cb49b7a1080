import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { getBookingTitle } from '../../utils/appointments';
import Button from '../common/Button';

/** Opens the slot picker, at the centre with `centreId` if it is given. */
export default function BookVisitButton({ clientState, centreId }) {
  const navigation = useNavigation();

  return (
    <Button
      label={getBookingTitle(clientState)}
      onPress={() => navigation.navigate(ROUTES.SLOT_PICKER, { centreId })}
    />
  );
}
