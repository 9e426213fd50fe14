import { createContext } from 'react';

/**
 * What a navigator tells its screens: `headerLeft` replaces the back button, and `tabBarInset`
 * is the height that a floating tab bar covers, safe area included.
 */
export const ScreenFrameContext = createContext({});
