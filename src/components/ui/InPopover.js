import { createContext } from 'react';

/** True in a sheet that shows as a popover, where rows and titles are set small, for a mouse. */
export const InPopover = createContext(false);
