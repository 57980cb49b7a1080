import { randomUUID } from 'expo-crypto';
import { TextInput } from 'react-native';
import VideoPlayer from '../../../services/VideoPlayer';
import { calendar } from './calendar';
import CentreMap from './CentreMap';
import DatePicker from './DatePicker';
import { documentFiles } from './documentFiles';
import { push } from './push';
import { keyValueStore, sessionStore } from './storage';
import { temporaryFiles } from './temporaryFiles';

export const previewAdapters = {
  calendar,
  createUuid: randomUUID,
  documentFiles,
  keyValueStore,
  push,
  sessionStore,
  temporaryFiles,
  CentreMap,
  DatePicker,
  SheetTextInput: TextInput,
  VideoPlayer,
};
