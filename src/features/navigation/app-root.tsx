import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { AppDependencies } from '@/features/common/dependencies/app-dependencies';
import { DependenciesProvider } from '@/features/common/dependencies/dependencies-context';

const routeContext = require.context('../../../app', true, /\.tsx$/);

export function AppRoot({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  return (
    <DependenciesProvider dependencies={dependencies}>
      <ExpoRoot context={routeContext} />
    </DependenciesProvider>
  );
}
