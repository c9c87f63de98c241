import { getStateFromPath } from '@react-navigation/native';
import { listScreens } from './screens';
import { tabs } from './tabs';

const URL_PREFIX_PATTERN = /^(https?:\/\/[^/?#]+|volea:)\/*/i;

const linkConfig = {
  screens: Object.fromEntries(
    [...tabs, ...listScreens('ready')]
      .filter(({ path }) => path)
      .map(({ name, path }) => [name, path]),
  ),
};

/** Returns the app path of an https:// or volea:// URL, or null when it only opens the app. */
export function getPathFromUrl(url) {
  const path = url.replace(URL_PREFIX_PATTERN, '/').replace(/#.*/, '');
  return /^\/\w/.test(path) ? path : null;
}

/** Returns `{ name, params, isTab }` for an app path, or null when no screen has that path. */
export function findRouteByPath(path) {
  const route = getStateFromPath(path, linkConfig)?.routes[0];
  if (!route) {
    return null;
  }
  const { name, params } = route;
  return { name, params, isTab: tabs.some((tab) => tab.name === name) };
}
