import { libraryTabOf } from '../components/nav/places.js';
import { useLayout } from '../hooks/useLayout.js';
import { RAIL, SIDEBAR, TABS } from './destinations.js';
import { currentTabRoute } from './visitHistory.js';

/** The topmost open screen that one of `destinations` stands for, else the tab or the Library's section beneath. */
function currentPlace({ routes }, destinations) {
  const ownerOf = route =>
    destinations.find(({ name, screens = [] }) =>
      [name, ...screens].includes(route.name),
    );
  const top = routes.findLast(ownerOf);
  if (top) {
    return { name: ownerOf(top).name, id: top.params?.id };
  }
  const { name, params } = currentTabRoute(routes);
  const section =
    name === 'Library' &&
    destinations.find(({ tab }) => tab === libraryTabOf(params));
  return section || { name };
}

/** What the dock or the side rail needs to mark and to open its destinations. */
export function useMenu(state, navigation) {
  const { wide, fullRail } = useLayout();
  const rail = fullRail ? SIDEBAR : RAIL.slim;
  const current = currentPlace(state, wide ? rail : TABS);
  const openTab = params => navigation.navigate('Tabs', params, { pop: true });
  return {
    isCurrent: ({ name, params }) =>
      name === current.name && (!params || params.id === current.id),
    open(destination) {
      const { name, tab, params } = destination;
      if (tab) {
        openTab({ screen: 'Library', params: { tab } });
      } else if (TABS.includes(destination)) {
        openTab({ screen: name, merge: true });
      } else {
        navigation.navigate(name, params, { pop: true });
      }
    },
  };
}
