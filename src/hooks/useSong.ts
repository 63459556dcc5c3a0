import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { bpmOf, namesOf } from '../core/library/songs';
import type { Tables } from '../types/records';
import type { Track } from '../types/track';
import { useServices } from './useServices';

const useFact = <Fact>(factOf: (tables: Tables) => Fact) =>
  useStore(useServices().db.tables, useShallow(factOf));

export const useNames = (track: Track) => useFact((tables) => namesOf(track, tables));

export const useBpm = (track: Track) => useFact((tables) => bpmOf(track, tables));
