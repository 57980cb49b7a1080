import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { formatDate } from '../../utils/dates';
import { formatFullName } from '../../utils/text';
import DetailRow from '../common/DetailRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import SupportLink from '../common/SupportLink';
import TextButton from '../common/TextButton';

const MISSING_VALUE = 'Not added yet';

/** The details that a prospect edits in the wizard, and that only staff change afterwards. */
export default function IdentityDetails({ client }) {
  const navigation = useNavigation();
  const isProspect = client.state === 'prospect';

  return (
    <>
      <SectionHeader
        title="On your licence"
        detail={!isProspect && 'Only staff can change these'}
      />
      <RowGroup>
        <DetailRow label="Name" value={formatFullName(client) || MISSING_VALUE} />
        <DetailRow
          label="Date of birth"
          value={client.dob ? formatDate(client.dob) : MISSING_VALUE}
        />
        <DetailRow label="Licence number" value={client.licenceNumber ?? MISSING_VALUE} />
      </RowGroup>
      {isProspect ? (
        <TextButton
          label="Edit these in your enrolment"
          onPress={() => navigation.navigate(ROUTES.ENROLMENT, { step: 1 })}
        />
      ) : (
        <SupportLink prompt="Something wrong?" />
      )}
    </>
  );
}
