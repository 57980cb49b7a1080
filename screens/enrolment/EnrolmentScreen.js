import ScreenLayout from '../../components/common/ScreenLayout';

export default function EnrolmentScreen() {
  return <ScreenLayout title="Enrolment" />;
}
