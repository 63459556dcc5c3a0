import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from './routes';

export const linking: LinkingOptions<Routes> | undefined = undefined;
