const APP_LINK_WITH_FRAGMENT = /^porchlight:\/+([^#]*#.*)$/;

/**
 * Converts `porchlight://join#CODE` to `/join#CODE`, and returns any other `url` unchanged.
 * expo-router drops the fragment of a custom-scheme link, but keeps that of a path.
 */
export function preserveLinkFragment(url: string): string {
  return url.replace(APP_LINK_WITH_FRAGMENT, '/$1');
}
