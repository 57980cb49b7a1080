import { createNavigationContainerRef } from '@react-navigation/native';
import { ROUTES } from '../constants/routes';

/** For navigation from outside a screen. */
export const rootNavigation = createNavigationContainerRef();

/** Closes every stack screen and shows a tab. */
export function openTab(tabName) {
  rootNavigation.navigate(ROUTES.TABS, { screen: tabName }, { pop: true });
}
