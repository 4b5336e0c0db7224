import type { Scene } from './scene';

export const scenes: Scene[] = [
  { name: 'onboarding', preferences: { hasCompletedOnboarding: false }, expectedText: 'Continue' },
  { name: 'database-failure', isDatabaseBroken: true, expectedText: 'Try again' },
];
