import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { usePreference } from '@/features/common/preferences/preferences-provider';

/** A link with an unknown path opens the app's first screen. */
export function NotFoundScreen(): ReactNode {
  const [hasCompletedOnboarding] = usePreference('hasCompletedOnboarding');
  return <Redirect href={hasCompletedOnboarding ? '/' : '/onboarding'} />;
}
