import { ROUTES } from '../constants/routes';
import AccountDeletionScreen from '../screens/account/AccountDeletionScreen';
import EditProfileScreen from '../screens/account/EditProfileScreen';
import EmailChangeScreen from '../screens/account/EmailChangeScreen';
import HelpScreen from '../screens/account/HelpScreen';
import PreferencesScreen from '../screens/account/PreferencesScreen';
import PrivacyScreen from '../screens/account/PrivacyScreen';
import AppointmentScreen from '../screens/appointments/AppointmentScreen';
import CheckInScreen from '../screens/appointments/CheckInScreen';
import AutopayScreen from '../screens/billing/AutopayScreen';
import BalanceScreen from '../screens/billing/BalanceScreen';
import PaymentMethodsScreen from '../screens/billing/PaymentMethodsScreen';
import CentreScreen from '../screens/centres/CentreScreen';
import SlotPickerScreen from '../screens/centres/SlotPickerScreen';
import DocumentScreen from '../screens/documents/DocumentScreen';
import DocumentsScreen from '../screens/documents/DocumentsScreen';
import DocumentUploadScreen from '../screens/documents/DocumentUploadScreen';
import EnrolmentScreen from '../screens/enrolment/EnrolmentScreen';
import NotificationScreen from '../screens/inbox/NotificationScreen';
import NotesScreen from '../screens/notes/NotesScreen';
import MakePaymentScreen from '../screens/payments/MakePaymentScreen';
import PaymentScreen from '../screens/payments/PaymentScreen';
import AddVehicleScreen from '../screens/program/AddVehicleScreen';
import ProgramScreen from '../screens/program/ProgramScreen';
import VehiclesScreen from '../screens/program/VehiclesScreen';
import TrainingScreen from '../screens/training/TrainingScreen';
import TrainingVideoScreen from '../screens/training/TrainingVideoScreen';
import BuyUnlockCodeScreen from '../screens/unlock/BuyUnlockCodeScreen';
import UnlockCodeScreen from '../screens/unlock/UnlockCodeScreen';
import UnlockHistoryScreen from '../screens/unlock/UnlockHistoryScreen';

/** The screens that open above the tabs. */
export const STACK_SCREENS = {
  [ROUTES.MAKE_PAYMENT]: MakePaymentScreen,
  [ROUTES.PAYMENT]: PaymentScreen,
  [ROUTES.BUY_UNLOCK_CODE]: BuyUnlockCodeScreen,
  [ROUTES.UNLOCK_CODE]: UnlockCodeScreen,
  [ROUTES.UNLOCK_HISTORY]: UnlockHistoryScreen,
  [ROUTES.PAYMENT_METHODS]: PaymentMethodsScreen,
  [ROUTES.AUTOPAY]: AutopayScreen,
  [ROUTES.BALANCE]: BalanceScreen,
  [ROUTES.ENROLMENT]: EnrolmentScreen,
  [ROUTES.DOCUMENTS]: DocumentsScreen,
  [ROUTES.DOCUMENT_UPLOAD]: DocumentUploadScreen,
  [ROUTES.DOCUMENT]: DocumentScreen,
  [ROUTES.CENTRE]: CentreScreen,
  [ROUTES.SLOT_PICKER]: SlotPickerScreen,
  [ROUTES.APPOINTMENT]: AppointmentScreen,
  [ROUTES.CHECK_IN]: CheckInScreen,
  [ROUTES.TRAINING]: TrainingScreen,
  [ROUTES.TRAINING_VIDEO]: TrainingVideoScreen,
  [ROUTES.NOTIFICATION]: NotificationScreen,
  [ROUTES.NOTES]: NotesScreen,
  [ROUTES.PREFERENCES]: PreferencesScreen,
  [ROUTES.EDIT_PROFILE]: EditProfileScreen,
  [ROUTES.EMAIL_CHANGE]: EmailChangeScreen,
  [ROUTES.PRIVACY]: PrivacyScreen,
  [ROUTES.ACCOUNT_DELETION]: AccountDeletionScreen,
  [ROUTES.HELP]: HelpScreen,
  [ROUTES.PROGRAM]: ProgramScreen,
  [ROUTES.VEHICLES]: VehiclesScreen,
  [ROUTES.ADD_VEHICLE]: AddVehicleScreen,
};
