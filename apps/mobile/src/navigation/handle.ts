import { createNavigationContainerRef } from '@react-navigation/native';
import type { Routes } from './routes';

/** For moves that no screen starts. */
export const navigationHandle = createNavigationContainerRef<Routes>();
