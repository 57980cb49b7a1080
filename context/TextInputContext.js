import { createContext } from 'react';
import { TextInput } from 'react-native';

/** The input component that text fields render. A sheet avoids the keyboard only with its own. */
export const TextInputContext = createContext({ Input: TextInput });
