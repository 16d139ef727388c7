import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Header, Screen, SkeletonList } from '../ui';

/** Holds a route until its feature registers a screen. Delete this file with its last use. */
export function UnbuiltScreen(): ReactElement {
  return (
    <Screen header={<Header title={useRoute().name} navigationButton="menu" />}>
      <SkeletonList />
    </Screen>
  );
}
