import type { Page } from '@playwright/test';

export type OnboardingChoices = object;

export async function completeOnboarding(_page: Page, _choices: OnboardingChoices): Promise<void> {}
