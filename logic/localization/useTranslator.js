import {createContext, useContext} from 'react';

export const TranslatorContext = createContext(null);

export default function useTranslator() {
  return useContext(TranslatorContext);
}
