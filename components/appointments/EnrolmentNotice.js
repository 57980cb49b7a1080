import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import Notice from '../common/Notice';

/** For a prospect with an upcoming visit: staff cannot install a device before submission. */
export default function EnrolmentNotice() {
  const navigation = useNavigation();

  return (
    <Notice
      variant="warning"
      message="The centre can't install your device until you submit your enrolment."
      actionLabel="Continue enrolment"
      onAction={() => navigation.popTo(ROUTES.ENROLMENT)}
    />
  );
}
