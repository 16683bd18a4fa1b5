import { createContext, useContext } from 'react';

const NO_EXTENSIONS = [];

/** Holds the lists of `src/screens/worldExtensions.js`. Without a provider, every list is empty. */
export const WorldExtensionsContext = createContext({});

export function useWorldExtensions(name) {
  return useContext(WorldExtensionsContext)[name] ?? NO_EXTENSIONS;
}

/** Renders each component of the extension list `name` with the other props. */
export function ExtensionPoint({ name, ...extensionProps }) {
  return useWorldExtensions(name).map((Extension, index) => (
    <Extension key={index} {...extensionProps} />
  ));
}
