import {createContext} from 'react';

export const TextScaleContext = createContext(undefined);

/**
 * Limits how far the phone's text size setting enlarges the labels inside. It is
 * for bars that never scroll away, which at 200% would leave no room for the page.
 */
export default function TextScaleLimit({children}) {
  return <TextScaleContext value={1.3}>{children}</TextScaleContext>;
}
