import { createContext, type ReactNode } from 'react';

import type { AppDependencies } from './app-dependencies';
import { useRequiredContext } from './use-required-context';

const DependenciesContext = createContext<AppDependencies | null>(null);

interface DependenciesProviderProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

export function DependenciesProvider({
  dependencies,
  children,
}: DependenciesProviderProps): ReactNode {
  return <DependenciesContext value={dependencies}>{children}</DependenciesContext>;
}

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesProvider');
}
