import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { formatCents } from '../../utils/money';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import VisitRow from './VisitRow';

export default function RemovalSteps({ costs: { balanceCents, currency } }) {
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title="Steps to removal" />
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          variant="highlight"
          title="Send us your release"
          subtitle="Ask your court or DMV for it in writing"
          onPress={() => navigation.navigate(ROUTES.DOCUMENTS)}
        />
        {balanceCents > 0 ? (
          <ListRow
            icon="card-outline"
            title="Pay your balance"
            subtitle={`${formatCents(balanceCents, currency)} to pay`}
            onPress={() => navigation.navigate(ROUTES.MAKE_PAYMENT)}
          />
        ) : (
          <ListRow icon="checkmark" variant="success" title="Your balance is paid" />
        )}
        <VisitRow service="removal" />
      </RowGroup>
      <Notice message="Keep the device in place until a service centre removes it." />
    </>
  );
}
