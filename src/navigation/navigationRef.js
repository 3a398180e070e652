import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside a screen. */
export const navigationRef = createNavigationContainerRef();
