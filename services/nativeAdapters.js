import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { randomUUID } from 'expo-crypto';
import { calendar } from './calendar';
import CentreMap from './CentreMap';
import DatePicker from './DatePicker';
import { documentFiles } from './documentFiles';
import { keyValueStore } from './keyValueStore';
import { push } from './push';
import { sessionStore } from './sessionStore';
import { temporaryFiles } from './temporaryFiles';
import VideoPlayer from './VideoPlayer';

/** Everything that runs only on a phone. Components reach it through `useAdapters`. */
export const nativeAdapters = {
  calendar,
  createUuid: randomUUID,
  documentFiles,
  keyValueStore,
  push,
  sessionStore,
  temporaryFiles,
  CentreMap,
  DatePicker,
  SheetTextInput: BottomSheetTextInput,
  VideoPlayer,
};
