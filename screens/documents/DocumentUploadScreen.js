import ScreenLayout from '../../components/common/ScreenLayout';

export default function DocumentUploadScreen() {
  return <ScreenLayout title="DocumentUpload" />;
}
