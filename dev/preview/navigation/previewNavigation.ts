import type {Route} from '../../../navigation/AppRoot';
import type {Navigator} from '../../../services/navigator';
import {
  MODAL_ROUTE_NAMES,
  TAB_NAMES,
  type TabName,
} from '../../../services/routes';

export interface ScreenEntry {
  id: number;
  route: Route;
  /** Null for a modal and the screens pushed on top of it. */
  tabName: TabName | null;
  navigator: Navigator;
  backHandlers: Set<() => void>;
}

interface NavigationState {
  selectedTab: TabName;
  entries: ScreenEntry[];
}

/** Keeps the tabs, stacks and modals that react-native-navigation keeps on a phone. */
export class PreviewNavigation {
  private nextId = 0;
  private readonly listeners = new Set<() => void>();
  private state: NavigationState = {
    selectedTab: 'Shelf',
    entries: TAB_NAMES.map(name => this.createEntry({name, props: {}}, name)),
  };

  readonly getState = (): NavigationState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getFocusedEntry(): ScreenEntry {
    const {entries, selectedTab} = this.state;
    return (entries.findLast(entry => entry.tabName === null) ??
      entries.findLast(entry => entry.tabName === selectedTab)) as ScreenEntry;
  }

  /** Acts as Android's back button. */
  pressBack(): void {
    const entry = this.getFocusedEntry();
    const handler = [...entry.backHandlers].at(-1);
    if (handler !== undefined) {
      handler();
    } else if (entry.route.name !== entry.tabName) {
      void entry.navigator.close();
    }
  }

  private setState(changes: Partial<NavigationState>): void {
    this.state = {...this.state, ...changes};
    this.listeners.forEach(listener => listener());
  }

  private createEntry(route: Route, tabName: TabName | null): ScreenEntry {
    const id = this.nextId++;
    const backHandlers = new Set<() => void>();
    const getOtherEntries = () =>
      this.state.entries.filter(entry => entry.id !== id);
    const createChild = (child: Route) =>
      this.createEntry(
        child,
        MODAL_ROUTE_NAMES.includes(child.name) ? null : tabName,
      );

    const navigator: Navigator = {
      open: (name, props) =>
        this.setState({
          entries: [...this.state.entries, createChild({name, props})],
        }),
      replace: (name, props) =>
        this.setState({
          entries: [...getOtherEntries(), createChild({name, props})],
        }),
      close: async () => this.setState({entries: getOtherEntries()}),
      selectTab: selectedTab =>
        this.setState({
          selectedTab,
          entries: this.state.entries.filter(
            ({tabName: stack, route: {name}}) =>
              stack !== null && (stack !== selectedTab || name === selectedTab),
          ),
        }),
      interceptBack(handler) {
        backHandlers.add(handler);
        return () => backHandlers.delete(handler);
      },
    };
    return {id, route, tabName, navigator, backHandlers};
  }
}
