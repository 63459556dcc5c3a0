import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Services } from '../services';
import type { Tables } from '../types/records';
import type { Settings } from '../types/settings';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it');
  return services;
}

export const useTable = <Name extends keyof Tables>(name: Name): Tables[Name] =>
  useStore(useServices().db.tables, (tables) => tables[name]);

/** The same object for as long as none of these tables changes. */
export const useTables = <Name extends keyof Tables>(...names: Name[]) =>
  useStore(
    useServices().db.tables,
    useShallow(
      (tables) => Object.fromEntries(names.map((name) => [name, tables[name]])) as Pick<Tables, Name>,
    ),
  );

export const useSetting = <K extends keyof Settings>(key: K): Settings[K] =>
  useStore(useServices().settings.store, (settings) => settings[key]);

export const useHasCloud = (): boolean =>
  [...useTable('connections').values()].some(({ connected }) => connected);
