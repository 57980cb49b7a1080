import { useNavigation } from '@react-navigation/native';
import { DOCUMENT_TYPES } from '../../constants/documentTypes';
import { ROUTES } from '../../constants/routes';
import { formatShortDate } from '../../utils/dates';
import { formatCents } from '../../utils/money';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';

const STEP_ROWS = {
  book_installation: () => ({
    icon: 'calendar-outline',
    variant: 'success',
    title: 'Book your installation',
    subtitle: 'Choose a centre and a time',
    route: ROUTES.SLOT_PICKER,
  }),
  upload_documents: ({ doneCount, totalCount }) => ({
    icon: 'document-text-outline',
    variant: 'highlight',
    title: 'Upload your documents',
    subtitle: `${doneCount} of ${totalCount} uploaded`,
    route: ROUTES.DOCUMENTS,
  }),
  replace_document: ({ documentType, rejectReason }) => ({
    icon: 'alert-circle-outline',
    variant: 'danger',
    title: `Upload your ${DOCUMENT_TYPES[documentType].noun} again`,
    subtitle: rejectReason,
    route: ROUTES.DOCUMENTS,
  }),
  watch_training: ({ doneCount, totalCount }) => ({
    icon: 'play-circle-outline',
    variant: 'highlight',
    title: 'Finish your training',
    subtitle: `${doneCount} of ${totalCount} watched`,
    route: ROUTES.TRAINING,
  }),
  pay_enrolment_fee: (step, { balanceCents, currency, nextDueDate }) => ({
    icon: 'wallet-outline',
    variant: 'info',
    title: 'Pay the enrolment fee',
    subtitle: `${formatCents(balanceCents, currency)} due ${formatShortDate(nextDueDate)}`,
    route: ROUTES.MAKE_PAYMENT,
  }),
  fix_autopay: () => ({
    icon: 'card-outline',
    variant: 'danger',
    title: 'Autopay was declined',
    subtitle: 'Pay this bill yourself, and choose another card',
    route: ROUTES.AUTOPAY,
  }),
};

/** The unfinished steps under `title`. Renders nothing when there are none. */
export default function NextSteps({ home, title = 'Needs your attention', detail }) {
  const navigation = useNavigation();
  const openSteps = home.nextSteps.filter((step) => !step.isDone);
  if (openSteps.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} detail={detail} />
      <RowGroup>
        {openSteps.map((step) => {
          const { route, ...rowProps } = STEP_ROWS[step.type](step, home.account);
          return (
            <ListRow
              key={rowProps.title}
              {...rowProps}
              onPress={() => navigation.navigate(route)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
