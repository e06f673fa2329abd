import {BackHandler} from 'react-native';
import {Navigation} from 'react-native-navigation';
import type {Route} from '../../navigation/AppRoot';
import type {Navigator} from '../../services/navigator';
import {MODAL_ROUTE_NAMES, TAB_NAMES} from '../../services/routes';
import {
  createScreenLayout,
  getTabStackId,
  TAB_BAR_ID,
  type Placement,
} from './layouts';

/** Returns the navigator of the screen that has `componentId`. */
export function createNavigator(
  componentId: string,
  placement: Placement,
): Navigator {
  // A second tap during a transition must not repeat its command.
  let isOpening = false;
  let closePromise: Promise<string> | undefined;

  async function showRoute(route: Route): Promise<void> {
    if (isOpening) {
      return;
    }
    isOpening = true;
    try {
      if (MODAL_ROUTE_NAMES.includes(route.name)) {
        const children = [createScreenLayout(route, 'modalRoot')];
        await Navigation.showModal({stack: {children}});
      } else {
        const nextPlacement =
          placement === 'tabStack' ? placement : 'modalStack';
        await Navigation.push(
          componentId,
          createScreenLayout(route, nextPlacement),
        );
      }
    } finally {
      isOpening = false;
    }
  }

  return {
    open(name, props) {
      void showRoute({name, props});
    },

    replace(name, props) {
      const layout = createScreenLayout({name, props}, 'modalRoot');
      void Navigation.setStackRoot(componentId, layout);
    },

    async close() {
      closePromise ??=
        placement === 'modalRoot'
          ? Navigation.dismissModal(componentId)
          : Navigation.pop(componentId);
      await closePromise;
    },

    selectTab(name) {
      Navigation.mergeOptions(TAB_BAR_ID, {
        bottomTabs: {currentTabIndex: TAB_NAMES.indexOf(name)},
      });
      void Navigation.popToRoot(getTabStackId(name));
      void Navigation.dismissAllModals();
    },

    interceptBack(handler) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          handler();
          return true;
        },
      );
      // The swipe from the edge on iOS would bypass `handler`.
      Navigation.mergeOptions(componentId, {popGesture: false});
      return () => {
        subscription.remove();
        Navigation.mergeOptions(componentId, {popGesture: true});
      };
    },
  };
}
